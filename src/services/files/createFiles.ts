import type {Services} from '@/services/Services';

import type {Files} from './Files';

export function createFiles(_services: Services): Files {
  throw new Error('files is not built yet');
}
