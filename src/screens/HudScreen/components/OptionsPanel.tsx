import X from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, ScrollView, View} from 'react-native';

import {Button} from '@/components/Button';
import {ChoiceChips} from '@/components/ChoiceChips';
import {IconButton} from '@/components/IconButton';
import {useServices} from '@/hooks/useServices';

import {DisplayOptions} from './DisplayOptions';
import {DriveOptions} from './DriveOptions';

/** Stands beside the glass instead of over it, so that each change shows as it is made. */
export function OptionsPanel({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['hud', 'common', 'settings']);
  const {drive} = useServices();
  const [page, setPage] = useState<'display' | 'drive'>('display');

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      }).remove;
    }
  }, [onClose]);

  return (
    <>
      <View className="flex-row items-start gap-1 pb-1 pl-5 pr-2 pt-2.5">
        <View className="flex-1">
          <ChoiceChips
            label={t('menu.title')}
            choices={[
              {value: 'display', title: t('settings:display.title')},
              {value: 'drive', title: t('menu.places')},
            ]}
            value={page}
            onChange={setPage}
          />
        </View>
        <IconButton
          icon={X}
          label={t('common:close')}
          tone="faint"
          onPress={onClose}
        />
      </View>
      <ScrollView key={page} tabIndex={0}>
        {page === 'display' ? (
          <DisplayOptions />
        ) : (
          <DriveOptions onClose={onClose} />
        )}
      </ScrollView>
      <View className="px-5 py-2">
        <Button
          look="danger"
          title={t('menu.exit')}
          className="min-h-11"
          onPress={() => drive.stop()}
        />
      </View>
    </>
  );
}
