import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from './ListRow';

/** The way round a road data server that does not answer. */
export function ImportAreaRow({
  onReturn,
}: {
  /** Called when the driver comes back, perhaps with the roads. */
  onReturn: () => void;
}): ReactElement {
  const {t} = useTranslation('roads');
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => onReturn()),
    [navigation, onReturn],
  );
  return (
    <ListRow
      icon={Download}
      title={t('import.button')}
      detail={t('areas.empty')}
      onPress={() => navigation.navigate('RoadData')}
    />
  );
}
