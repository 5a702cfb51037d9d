import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Label} from './Label';
import {Tappable} from './Tappable';
import {classes} from './classes';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** Stands wherever OpenStreetMap's data shows. */
export function MapCredit({className}: {className?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Tappable
      role="link"
      label={t('mapCredit')}
      onPress={() => Linking.openURL(COPYRIGHT_URL)}
      className={classes('justify-center px-5', className)}>
      <Label maxFontSizeMultiplier={1.3} className="text-xs text-muted">
        {t('mapCredit')}
      </Label>
    </Tappable>
  );
}
