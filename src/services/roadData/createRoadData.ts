import type {Services} from '@/services/Services';

import {PhoneRoadStore} from './PhoneRoadStore';
import type {RoadStore} from './RoadStore';
import {fetchTransport} from './transport';

export const createRoadData = (services: Services): RoadStore =>
  new PhoneRoadStore(services, fetchTransport(services.device.appVersion));
