import type {i18n} from 'i18next';

import type {SpeedUnit} from '@/engine/geo/units';
import type {Phrase} from '@/engine/guidance/Prompt';

export function createPhrase(
  _i18n: Pick<i18n, 't' | 'language'>,
  _units: SpeedUnit,
): Phrase {
  return prompt => {
    const text = prompt.kind === 'turn' ? prompt.step.instruction : prompt.kind;
    return {text, seconds: text.length / 14};
  };
}
