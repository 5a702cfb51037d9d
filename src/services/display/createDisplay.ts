import type {Services} from '@/services/Services';

import type {Display} from './Display';

export function createDisplay(_services: Services): Display {
  throw new Error('display is not built yet');
}
