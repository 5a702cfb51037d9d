import type {Services} from '@/services/Services';

import type {CarLink} from './CarLink';

export function createCarLink(_services: Services): CarLink {
  throw new Error('car is not built yet');
}
