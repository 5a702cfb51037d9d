import type {Services} from '@/services/Services';

import type {PlaceSearch} from './PlaceSearch';

export function createPlaceSearch(_services: Services): PlaceSearch {
  throw new Error('placeSearch is not built yet');
}
