import {useAtomValue} from 'jotai';
import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {paletteAtom} from '@/atoms/glass';
import {Label} from '@/components/Label';

/** A label over a bar that fills while a button is held, drawn clear of the finger. */
export function HoldProgress({
  label,
  holding,
  durationMs,
}: {
  label: string;
  holding: boolean;
  durationMs: number;
}): ReactElement {
  const {main, faint} = useAtomValue(paletteAtom);
  const share = useSharedValue(0);
  useEffect(() => {
    share.value = withTiming(holding ? 1 : 0, {
      duration: holding ? durationMs : 0,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }, [share, holding, durationMs]);
  const fill = useAnimatedStyle(
    () => ({width: `${share.value * 100}%`}),
    [share],
  );
  return (
    <View
      role="status"
      className="min-w-44 gap-2 rounded-[14px] border-2 bg-black px-4 py-3"
      style={{borderColor: main}}>
      <Label weight="bold" className="text-center" style={{color: main}}>
        {label}
      </Label>
      <View
        className="h-2 overflow-hidden rounded-full"
        style={{backgroundColor: faint}}>
        <Animated.View
          testID="hud-hold-progress"
          style={[{height: '100%', backgroundColor: main}, fill]}
        />
      </View>
    </View>
  );
}
