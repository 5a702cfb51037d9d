import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/IconButton';
import {Label} from '@/components/Label';
import {ThemeScope} from '@/components/ThemeScope';

const SLIDE_MS = 200;

export interface SheetState {
  visible: boolean;
  onClose: () => void;
  /** Called once it has gone. Open a second sheet from here: iOS shows one at a time. */
  onHidden?: () => void;
}

/** The one bottom sheet. Its body scrolls and has no side padding, so that rows fit. */
export function Sheet({
  visible,
  onClose,
  onHidden,
  title,
  footer,
  children,
}: SheetState & {
  title: string;
  footer?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      avoidKeyboard
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropOpacity={0.5}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      style={{margin: 0, marginTop: top + 16, justifyContent: 'flex-end'}}>
      <ThemeScope
        style={{
          flexShrink: 1,
          width: '100%',
          maxWidth: 560,
          alignSelf: 'center',
        }}>
        <View
          className="shrink rounded-t-[20px] bg-surface"
          style={{paddingBottom: bottom + 16}}>
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
            <Label
              role="heading"
              weight="bold"
              numberOfLines={3}
              className="flex-1 text-xl">
              {title}
            </Label>
            <IconButton
              icon={X}
              label={t('close')}
              tone="faint"
              onPress={onClose}
            />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="shrink grow-0">
            {children}
          </ScrollView>
          {footer && <View className="flex-row gap-3 px-5 pt-4">{footer}</View>}
        </View>
      </ThemeScope>
    </Modal>
  );
}
