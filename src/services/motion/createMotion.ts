import type {Services} from '@/services/Services';

import type {Motion} from './Motion';

export function createMotion(_services: Services): Motion {
  throw new Error('motion is not built yet');
}
