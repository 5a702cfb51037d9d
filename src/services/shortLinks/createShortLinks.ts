import type {Services} from '@/services/Services';

import type {ShortLinks} from './ShortLinks';

export function createShortLinks(_services: Services): ShortLinks {
  throw new Error('shortLinks is not built yet');
}
