import type {i18n} from 'i18next';
import type {createStore} from 'jotai';

import type {Drive} from '@/drive/Drive';

import type {Background} from './background/Background';
import type {Billing} from './billing/Billing';
import type {CarLink} from './car/CarLink';
import type {Device} from './device/Device';
import type {Display} from './display/Display';
import type {Exporter} from './exporter/Exporter';
import type {Files} from './files/Files';
import type {Incoming} from './incoming/Incoming';
import type {LocationService} from './location/LocationService';
import type {Motion} from './motion/Motion';
import type {Network} from './network/Network';
import type {Obd} from './obd/Obd';
import type {PlaceSearch} from './placeSearch/PlaceSearch';
import type {PlatformMaps} from './platformMaps/PlatformMaps';
import type {RoadStore} from './roadData/RoadStore';
import type {RoutingService} from './routing/RoutingService';
import type {ShortLinks} from './shortLinks/ShortLinks';
import type {Speech} from './speech/Speech';
import type {KeyValueStore} from './storage/KeyValueStore';
import type {Thermal} from './thermal/Thermal';
import type {Voice} from './voice/Voice';

export type Store = ReturnType<typeof createStore>;

/** Every device and network job, and the state and language that they share. */
export interface Services {
  store: Store;
  i18n: i18n;
  drive: Drive;
  storage: KeyValueStore;
  location: LocationService;
  network: Network;
  voice: Voice;
  speech: Speech;
  display: Display;
  thermal: Thermal;
  motion: Motion;
  background: Background;
  car: CarLink;
  incoming: Incoming;
  device: Device;
  exporter: Exporter;
  billing: Billing;
  routing: RoutingService;
  placeSearch: PlaceSearch;
  /** Null off iOS. */
  platformMaps: PlatformMaps | null;
  shortLinks: ShortLinks;
  roadData: RoadStore;
  files: Files;
  obd: Obd;
}
