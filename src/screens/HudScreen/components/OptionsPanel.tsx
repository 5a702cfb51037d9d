import {useAtom, useAtomValue} from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import RouteOff from 'lucide-react-native/icons/route-off';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, ScrollView, View} from 'react-native';

import {drivePlanAtom} from '@/atoms/drive';
import {settingsAtom} from '@/atoms/settings';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Label} from '@/components/Label';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';
import {DisplayControls} from '@/components/glass/DisplayControls';
import {SavedPlaceList} from '@/components/places/SavedPlaceList';
import {useGoTo} from '@/hooks/useGoTo';
import {useServices} from '@/hooks/useServices';

import {type Reader, useReading} from '../hooks/useReading';
import {ColorChoices} from './ColorChoices';

const readOnTrip: Reader<boolean> = ({trip}) => trip !== null;

/** Stands beside the glass instead of over it, so that each change shows as it is made. */
export function OptionsPanel({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['hud', 'common']);
  const {drive} = useServices();
  const goTo = useGoTo();
  const [settings, change] = useAtom(settingsAtom);
  const kind = useAtomValue(drivePlanAtom)?.kind;
  const onTrip = useReading(readOnTrip) && kind !== 'demo';

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      }).remove;
    }
  }, [onClose]);

  const closeAnd = (act: () => unknown): void => {
    onClose();
    act();
  };

  return (
    <>
      <View className="flex-row items-center gap-2 pl-5 pr-2 pt-1">
        <Label role="heading" weight="bold" className="flex-1 text-xl">
          {t('menu.title')}
        </Label>
        <IconButton
          icon={X}
          label={t('common:close')}
          tone="faint"
          onPress={onClose}
        />
      </View>
      <ScrollView tabIndex={0}>
        <Section first>
          <ColorChoices />
          <DisplayControls />
        </Section>
        <Section title={t('menu.places')}>
          <SavedPlaceList
            onChoose={destination => closeAnd(() => goTo(destination))}
          />
          {kind === 'guided' && (
            <ListRow
              icon={RouteOff}
              title={t('menu.endGuidance')}
              end={null}
              onPress={() => closeAnd(() => drive.endGuidance())}
            />
          )}
          {onTrip && (
            <ListRow
              icon={Flag}
              title={t('menu.endTrip')}
              end={null}
              onPress={() => closeAnd(() => drive.endTrip())}
            />
          )}
        </Section>
        <Section>
          <SwitchRow
            title={t('menu.voice')}
            value={settings.voice}
            onChange={voice => change({voice})}
          />
          <SwitchRow
            title={t('menu.beep')}
            value={settings.beep}
            onChange={beep => change({beep})}
          />
        </Section>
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
