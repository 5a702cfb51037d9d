import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Car from 'lucide-react-native/icons/car';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Label} from '@/components/Label';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Section} from '@/components/Section';

import {useCarChoice} from '../useCarChoice';

export function BluetoothSection(): ReactElement {
  const {t} = useTranslation(['native', 'common']);
  const {chosen, listing, devices, problem, list, choose, forget} =
    useCarChoice();
  const openSettings = (): void => {
    void (problem === 'nonePaired'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings());
  };
  return (
    <Section title={t('car.android.heading')}>
      <Label className="px-5 py-1 text-sm text-muted">
        {t('car.android.how')}
      </Label>
      {chosen && (
        <ListRow
          icon={Car}
          title={chosen.name}
          end={
            <IconButton
              icon={X}
              tone="muted"
              label={t('car.android.forget', {name: chosen.name})}
              onPress={forget}
            />
          }
        />
      )}
      {problem && (
        <Notice
          message={t(`car.android.${problem}`)}
          action={{label: t('common:openSettings'), onPress: openSettings}}
        />
      )}
      {devices.map(device => (
        <ListRow
          key={device.address}
          icon={Bluetooth}
          title={device.name}
          onPress={() => choose(device)}
        />
      ))}
      {devices.length === 0 && (
        <Button
          title={t('car.android.choose')}
          look={chosen ? 'secondary' : 'primary'}
          busy={listing}
          className="mx-5 my-3"
          onPress={list}
        />
      )}
    </Section>
  );
}
