import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LaneArrows} from '@/components/glass/LaneArrows';
import type {DrivingSide} from '@/engine/geo/region';
import type {Size} from '@/engine/glass/box';
import type {Lane} from '@/models/Route';

import {type Reader, useReading} from '../hooks/useReading';
import {Readout} from './Readout';

const read: Reader<{lanes: Lane[]; drivingSide: DrivingSide} | null> = ({
  guidance,
}) => {
  const next = guidance?.next;
  return next?.lanes?.length
    ? {lanes: next.lanes, drivingSide: next.step.drivingSide}
    : null;
};

export function Lanes(room: Size): ReactElement | null {
  const {t} = useTranslation('hud');
  const reading = useReading(read);
  if (!reading) {
    return null;
  }
  const lanes = reading.lanes
    .map(({recommended}) => (recommended ? '●' : '○'))
    .join(' ');
  return (
    <Readout name="lanes" label={t('lanes', {lanes})}>
      <LaneArrows {...reading} {...room} />
    </Readout>
  );
}
