import {useAtom} from 'jotai';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {storageProblemAtom} from '@/atoms/host';
import {toastAtom} from '@/atoms/toast';

import {Label} from './Label';
import {Tappable} from './Tappable';

const SHOWN_MS = 6000;
const ABOVE_FOOTER = 88;
const ABOVE_KEYBOARD = 12;

export function ToastHost(): ReactElement | null {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);
  const [problem, setProblem] = useAtom(storageProblemAtom);

  useEffect(() => {
    if (problem) {
      setToast({message: t(`storage.${problem}`)});
      setProblem(null);
    }
  }, [problem, setProblem, setToast, t]);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  const keyboard = Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
  return (
    <View
      role="status"
      className="absolute min-h-12 w-[90%] max-w-[680px] self-center flex-row items-center gap-3 rounded-xl bg-ink px-4"
      style={{
        bottom: bottom + Math.max(ABOVE_FOOTER, keyboard + ABOVE_KEYBOARD),
        pointerEvents: action ? 'auto' : 'none',
      }}>
      <Label className="flex-1 py-3 text-[15px] text-surface">{message}</Label>
      {action && (
        <Tappable
          label={action.label}
          className="justify-center"
          onPress={() => {
            setToast(null);
            action.onPress();
          }}>
          <Label weight="bold" className="text-[15px] text-surface underline">
            {action.label}
          </Label>
        </Tappable>
      )}
    </View>
  );
}
