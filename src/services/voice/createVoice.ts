import type {Services} from '@/services/Services';

import type {Voice} from './Voice';

export function createVoice(_services: Services): Voice {
  throw new Error('voice is not built yet');
}
