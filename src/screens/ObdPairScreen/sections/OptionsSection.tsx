import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {SliderRow} from '@/components/SliderRow';
import {SwitchRow} from '@/components/SwitchRow';
import {REDLINE_RPM} from '@/models/CarProfile';

import type {Pairing} from '../usePairing';

export function OptionsSection({
  profile,
  change,
}: Pick<Pairing, 'profile' | 'change'>): ReactElement {
  const {t} = useTranslation(['obd', 'common']);
  return (
    <Section title={profile.name || t('common:myCar')}>
      <SwitchRow
        title={t('ecuSpeed.title')}
        detail={t('ecuSpeed.detail')}
        value={profile.useEcuSpeed}
        onChange={useEcuSpeed => change({useEcuSpeed})}
      />
      <SliderRow
        title={t('redline')}
        reading={t('common:quantity', {
          value: profile.redlineRpm,
          unit: t('rpm'),
        })}
        range={REDLINE_RPM}
        value={profile.redlineRpm}
        onChange={redlineRpm => change({redlineRpm})}
      />
      <ListRow
        danger
        icon={Unlink}
        title={t('forget')}
        end={null}
        onPress={() => change({obdDeviceId: null, obdDeviceName: null})}
      />
    </Section>
  );
}
