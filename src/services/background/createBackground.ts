import type {Services} from '@/services/Services';

import type {Background} from './Background';

export function createBackground(_services: Services): Background {
  throw new Error('background is not built yet');
}
