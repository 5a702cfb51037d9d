import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';

export function ListeningPanel({onStop}: {onStop: () => void}): ReactElement {
  const {t} = useTranslation('search');
  return (
    <EmptyState
      icon={Mic}
      title={t('voice.listening')}
      message={t('voice.hint')}>
      <Button
        look="secondary"
        icon={Keyboard}
        title={t('voice.type')}
        onPress={onStop}
      />
    </EmptyState>
  );
}
