import type {GuidanceView} from '@/engine/guidance/GuidanceView';

import type {Reader} from '../hooks/useReading';

/** What guidance is doing while it has no turn to show. */
export const readStatus: Reader<
  Exclude<GuidanceView['state'], 'navigating'> | null
> = ({guidance}) =>
  !guidance || guidance.state === 'navigating' ? null : guidance.state;
