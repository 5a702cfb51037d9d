import {createAppStore} from '@/atoms/createAppStore';
import {createDrive} from '@/drive/createDrive';
import {followLocale} from '@/i18n/followLocale';

import type {Services} from './Services';
import {createBackground} from './background/createBackground';
import {createBilling} from './billing/createBilling';
import {createCarLink} from './car/createCarLink';
import {createDevice} from './device/createDevice';
import {createDisplay} from './display/createDisplay';
import {createExporter} from './exporter/createExporter';
import {createFiles} from './files/createFiles';
import {createIncoming} from './incoming/createIncoming';
import {createLocation} from './location/createLocation';
import {createMotion} from './motion/createMotion';
import {createNetwork} from './network/createNetwork';
import {createObd} from './obd/createObd';
import {createPlaceSearch} from './placeSearch/createPlaceSearch';
import {createPlatformMaps} from './platformMaps/createPlatformMaps';
import {createRoadData} from './roadData/createRoadData';
import {createRouting} from './routing/createRouting';
import {createShortLinks} from './shortLinks/createShortLinks';
import {createSpeech} from './speech/createSpeech';
import {createStorage} from './storage/createStorage';
import {createThermal} from './thermal/createThermal';
import {createVoice} from './voice/createVoice';

type Factories = {[Name in keyof Services]: (all: Services) => Services[Name]};

const FACTORIES: Factories = {
  store: ({storage, device}) => createAppStore(storage, device),
  i18n: ({store}) => followLocale(store),
  drive: all => createDrive(all),
  storage: createStorage,
  location: all => createLocation(all),
  network: all => createNetwork(all),
  voice: all => createVoice(all),
  speech: all => createSpeech(all),
  display: all => createDisplay(all),
  thermal: all => createThermal(all),
  motion: all => createMotion(all),
  background: all => createBackground(all),
  car: all => createCarLink(all),
  incoming: all => createIncoming(all),
  device: all => createDevice(all),
  exporter: all => createExporter(all),
  billing: all => createBilling(all),
  routing: all => createRouting(all),
  placeSearch: all => createPlaceSearch(all),
  platformMaps: all => createPlatformMaps(all),
  shortLinks: all => createShortLinks(all),
  roadData: all => createRoadData(all),
  files: all => createFiles(all),
  obd: all => createObd(all),
};

/** Builds each service at its first use, so that starting the app loads only what Home needs. */
export function createServices(given: Partial<Services> = {}): Services {
  const services = {...given} as Services;
  for (const [name, create] of Object.entries(FACTORIES)) {
    if (!(name in given)) {
      Object.defineProperty(services, name, {
        configurable: true,
        get() {
          const value = create(services);
          Object.defineProperty(services, name, {value});
          return value;
        },
      });
    }
  }
  return services;
}
