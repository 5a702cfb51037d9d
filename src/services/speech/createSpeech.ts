import type {Services} from '@/services/Services';

import type {Speech} from './Speech';

export function createSpeech(_services: Services): Speech {
  throw new Error('speech is not built yet');
}
