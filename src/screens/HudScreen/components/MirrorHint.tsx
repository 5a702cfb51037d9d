import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GlassButton} from '@/components/glass/GlassButton';

import {HintStrip} from './HintStrip';

export interface Viewing {
  upright: boolean;
  onChange: (upright: boolean) => void;
}

/** Tells a newcomer that the mirroring is meant, and offers the image as the glass shows it. */
export function MirrorHint({
  reason,
  upright,
  onChange,
}: Viewing & {reason: string}): ReactElement {
  const {t} = useTranslation('hud');
  return (
    <HintStrip message={upright ? t('demo.upright') : reason}>
      <GlassButton
        title={t(upright ? 'demo.showMirrored' : 'demo.showUpright')}
        onPress={() => onChange(!upright)}
      />
    </HintStrip>
  );
}
