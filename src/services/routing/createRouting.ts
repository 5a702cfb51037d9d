import {answerInTime} from '@/services/ServiceError';
import type {Services} from '@/services/Services';

import type {RoutingService} from './RoutingService';
import {mapKitFirst} from './mapKitFirst';
import {routingOnDevice} from './onDevice';

export function createRouting(
  services: Pick<Services, 'store' | 'network' | 'roadData' | 'platformMaps'>,
): RoutingService {
  const {roadData, platformMaps} = services;
  const device = routingOnDevice(roadData);
  const source = platformMaps
    ? mapKitFirst(platformMaps, device, services)
    : device;
  return {
    routes: (from, to, request) =>
      answerInTime(source.routes(from, to, request)),
  };
}
