import type {Services} from '@/services/Services';

import type {RoadData} from './RoadData';

export function createRoadData(_services: Services): RoadData {
  throw new Error('roadData is not built yet');
}
