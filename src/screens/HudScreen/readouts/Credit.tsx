import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {drivePlanAtom, sceneryAtom} from '@/atoms/drive';
import type {Size} from '@/engine/glass/box';

import {type Reader, useReading} from '../hooks/useReading';
import {TextLine} from './TextLine';

/** The demo town is the app's own. */
const read: Reader<boolean> = ({limit, guidance}, _format, get) =>
  get(drivePlanAtom)?.kind !== 'demo' &&
  Boolean(limit ?? guidance?.route ?? get(sceneryAtom).roads.length);

export function Credit(room: Size): ReactElement | null {
  const {t} = useTranslation();
  return useReading(read) ? (
    <TextLine name="credit" text={t('mapCredit')} {...room} />
  ) : null;
}
