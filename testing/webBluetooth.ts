// Runs in the page: puts a simulated adapter behind `navigator.bluetooth`, as `window.adapter`.
import {SimulatedElm327} from './SimulatedElm327';

const adapter = Object.assign(new SimulatedElm327(), {radio: 'on'});

const line = Object.assign(new EventTarget(), {
  properties: {notify: true, write: true},
  value: new DataView(new ArrayBuffer(0)),
  startNotifications: async () => {},
  writeValue: async bytes => adapter.write(new TextDecoder().decode(bytes)),
});

const device = Object.assign(new EventTarget(), {
  id: 'elm',
  name: 'OBDII',
  gatt: {
    connect: async () =>
      adapter.connect({
        onText(text) {
          line.value = new DataView(new TextEncoder().encode(text).buffer);
          line.dispatchEvent(new Event('characteristicvaluechanged'));
        },
        onClose: () =>
          device.dispatchEvent(new Event('gattserverdisconnected')),
      }),
    disconnect: () => adapter.disconnect(),
    getPrimaryServices: async () => [
      {
        uuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
        getCharacteristics: async () => [line],
      },
    ],
  },
});

Object.assign(window, {adapter});
Object.defineProperty(navigator, 'bluetooth', {
  value: {
    getAvailability: async () => adapter.radio !== 'off',
    getDevices: async () => [device],
    async requestDevice() {
      if (adapter.radio === 'denied') {
        throw new DOMException('Blocked', 'SecurityError');
      }
      return device;
    },
  },
});
