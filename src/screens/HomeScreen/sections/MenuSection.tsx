import {useNavigation} from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Route from 'lucide-react-native/icons/route';
import Scan from 'lucide-react-native/icons/scan';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {usePro} from '@/hooks/usePro';

export function MenuSection(): ReactElement {
  const {t} = useTranslation(['places', 'trips', 'obd', 'settings', 'glass']);
  const navigation = useNavigation();
  const {isPro, requirePro} = usePro();
  return (
    <Section>
      <ListRow
        icon={Route}
        title={t('trips:title')}
        onPress={() => navigation.navigate('Trips')}
      />
      <ListRow
        icon={Star}
        title={t('title')}
        onPress={() => navigation.navigate('Places')}
      />
      <ListRow
        icon={Scan}
        title={t('glass:calibration.title')}
        onPress={() => navigation.navigate('Calibration')}
      />
      <ListRow
        icon={Bluetooth}
        title={t('obd:title')}
        locked={!isPro}
        onPress={async () => {
          if (await requirePro('obd')) {
            navigation.navigate('ObdPair');
          }
        }}
      />
      <ListRow
        icon={Settings}
        title={t('settings:title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Section>
  );
}
