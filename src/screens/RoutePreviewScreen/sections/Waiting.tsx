import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Label} from '@/components/Label';
import {ProgressBar} from '@/components/ProgressBar';
import {useColors} from '@/hooks/useColors';

export function Waiting({
  message,
  share,
}: {
  message: string;
  share?: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View role="status" className="gap-2 px-5 py-3">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Label className="flex-1 text-[15px] text-muted">{message}</Label>
      </View>
      {share !== undefined && <ProgressBar label={message} fraction={share} />}
    </View>
  );
}
