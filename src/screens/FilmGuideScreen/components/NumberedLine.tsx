import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Label} from '@/components/Label';

export function NumberedLine({
  number,
  text,
}: {
  number: number;
  text: string;
}): ReactElement {
  return (
    <View className="flex-row gap-3 px-5 py-2">
      <View className="min-h-6 min-w-6 items-center justify-center self-start rounded-full bg-tint">
        <Label weight="bold" className="text-sm text-accent">
          {number}
        </Label>
      </View>
      <Label className="flex-1">{text}</Label>
    </View>
  );
}
