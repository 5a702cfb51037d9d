import {type Adapter, ObdError} from './Obd';

export interface PortListener {
  onText(fragment: string): void;
  onClose(): void;
}

/** A serial line to an adapter. */
export interface Port {
  write(text: string): Promise<unknown>;
  close(): Promise<unknown>;
}

/** Bluetooth low energy, on a phone or in a browser. Calls reject with an `ObdError` where the cause is known. */
export interface Radio {
  isAllowed(): Promise<boolean>;
  /** Asks for the permission, and checks that Bluetooth is on. */
  request(): Promise<void>;
  scan(onSeen: (adapter: Adapter) => void, until: AbortSignal): Promise<void>;
  connect(deviceId: string, listener: PortListener): Promise<Port>;
}

const standard = (id: string): string =>
  `0000${id}-0000-1000-8000-00805f9b34fb`;

/** The services that adapters carry their serial line in. Nothing is written to any other. */
export const SERIAL_SERVICES = [
  standard('fff0'),
  standard('ffe0'),
  standard('18f0'),
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
];

/** Makers number the characteristics differently, so they are chosen by what they can do. */
export async function serialLineOf<Characteristic>(
  services: {uuid: string; characteristics(): Promise<Characteristic[]>}[],
  notifies: (characteristic: Characteristic) => boolean,
  writes: (characteristic: Characteristic) => boolean,
): Promise<{from: Characteristic; to: Characteristic}> {
  for (const known of SERIAL_SERVICES) {
    const service = services.find(({uuid}) => uuid.toLowerCase() === known);
    const all = (await service?.characteristics()) ?? [];
    const from = all.find(notifies);
    const to = all.find(one => one !== from && writes(one)) ?? all.find(writes);
    if (from && to) {
      return {from, to};
    }
  }
  throw new ObdError('noResponse');
}
