// Importing this file replaces the device libraries and our own module with doubles of `phone`.
import {AppState, Linking, PermissionsAndroid} from 'react-native';

import {phone} from './FakePhone';
import * as modal from './Modal';
import * as device from './deviceLibraries';
import * as ownModule from './ownModule';
import * as sound from './soundLibraries';

const DOUBLES = {
  '../../modules/windshield': ownModule,
  '../../src/assets/sounds/camera.wav': 'camera',
  '../../src/assets/sounds/overspeed.wav': 'overspeed',
  '../../src/assets/sounds/silence.wav': 'silence',
  '../../src/assets/sounds/turn.wav': 'turn',
  '@dr.pogodin/react-native-fs': device.fileSystem,
  '@react-native-community/geolocation': device.geolocation,
  '@react-native-community/netinfo': device.netInfo,
  'expo-audio': sound.audio,
  'expo-brightness': device.brightness,
  'expo-keep-awake': device.keepAwake,
  'expo-linking': device.linking,
  'expo-navigation-bar': device.navigationBar,
  'expo-screen-orientation': device.orientation,
  'expo-sensors': device.sensors,
  'expo-speech': sound.speech,
  'expo-speech-recognition': sound.recognition,
  'react-native/Libraries/Modal/Modal': modal,
  'react-native-device-info': device.deviceInfo,
  'react-native-share': device.share,
};

for (const [name, double] of Object.entries(DOUBLES)) {
  jest.doMock(name, () => double);
}

Object.defineProperty(AppState, 'currentState', {get: () => phone.appState});
Object.assign(AppState, {addEventListener: phone.addListener});

const open = async target => {
  phone.opened.push(target);
};
Object.assign(Linking, {
  openURL: open,
  sendIntent: open,
  openSettings: () => open('settings'),
});

function holds(permission) {
  const name = permission.split('.').pop();
  if (name.endsWith('LOCATION')) {
    return (
      phone.location === 'granted' ||
      (phone.location === 'approximate' && name.includes('COARSE'))
    );
  }
  return !phone.refused.includes(name);
}

Object.assign(PermissionsAndroid, {
  check: async permission => holds(permission),
  request: async permission => (holds(permission) ? 'granted' : 'denied'),
  async requestMultiple(permissions) {
    if (phone.location !== 'granted' && phone.location !== 'blocked') {
      phone.prompts.push('location');
      phone.location = phone.locationAnswer;
    }
    return Object.fromEntries(
      permissions.map(permission => [
        permission,
        holds(permission)
          ? 'granted'
          : phone.location === 'blocked'
            ? 'never_ask_again'
            : 'denied',
      ]),
    );
  },
});
