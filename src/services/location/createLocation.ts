import type {Services} from '@/services/Services';

import type {LocationService} from './LocationService';

export function createLocation(_services: Services): LocationService {
  throw new Error('location is not built yet');
}
