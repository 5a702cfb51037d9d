import type {Services} from '@/services/Services';

import type {Exporter} from './Exporter';

export function createExporter(_services: Services): Exporter {
  throw new Error('exporter is not built yet');
}
