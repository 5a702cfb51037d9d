import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Label} from '@/components/Label';

/** A sentence and its buttons under the glass, for the phone in hand. */
export function HintStrip({
  message,
  children,
}: {
  message: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      testID="hud-hint"
      className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2 px-4 pb-1.5">
      <Label className="shrink text-center text-[15px] text-white">
        {message}
      </Label>
      <View className="max-w-full flex-row flex-wrap justify-center gap-3">
        {children}
      </View>
    </View>
  );
}
