import {Platform} from 'react-native';

import {phone} from './FakePhone';

const shared = {
  addListener: phone.addListener,
  thermalState: () => phone.thermal,
  isInCall: () => phone.inCall,
  async setDucking(ducking) {
    phone.ducking = ducking;
  },
  async setHdr(on) {
    if (phone.hdrFails) {
      throw new Error('The shader did not compile.');
    }
    phone.hdr = on;
  },
};

async function askMapKit(...request) {
  phone.mapKitCalls.push(request);
  if (typeof phone.mapKit === 'string') {
    throw Object.assign(new Error(phone.mapKit), {code: phone.mapKit});
  }
  return phone.mapKit;
}

const ios = {
  locationAccess: async () => (phone.locationOn ? phone.location : 'blocked'),
  async requestLocation() {
    phone.prompts.push('location');
    phone.emit('onLocationAccess');
    setTimeout(() => {
      phone.location = phone.locationAnswer;
      phone.emit('onLocationAccess');
    }, 100);
  },
  async setLocating(locating) {
    phone.locating = locating;
  },
  async setLocatingInBackground(allowed) {
    phone.inBackgroundMode = allowed;
  },
  async endRecording() {
    phone.recording = false;
  },
  directions: askMapKit,
  search: askMapKit,
};

let clock;

const android = {
  async startDrive(...texts) {
    clearInterval(clock);
    clock = setInterval(() => phone.emit('onTick'), 1000);
    if (phone.appState !== 'active') {
      throw new Error('Not allowed to start a service from the background.');
    }
    if (phone.location === 'granted') {
      phone.inBackgroundMode = true;
      phone.notification = texts;
    }
  },
  async stopDrive() {
    clearInterval(clock);
    phone.inBackgroundMode = false;
    phone.notification = null;
  },
  setTextLocale(tag) {
    phone.textLocale = tag;
  },
  async pairedDevices() {
    if (phone.refused.includes('BLUETOOTH_CONNECT')) {
      throw new Error('SecurityException');
    }
    return [...phone.paired];
  },
  setCarLaunch(enabled, address, title, text) {
    phone.carLaunch = {enabled, address, title, text};
  },
};

/** Has only this platform's methods, so a call meant for the other one throws. */
const native = {...shared, ...(Platform.OS === 'ios' ? ios : android)};

export const phoneModule = () => native;
export const iosModule = phoneModule;
export const androidModule = phoneModule;
