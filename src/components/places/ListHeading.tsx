import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Label} from '@/components/Label';
import {Tappable} from '@/components/Tappable';

/** Heads a group of places, with at most one thing to do to them all. */
export function ListHeading({
  title,
  action,
}: {
  title: string;
  action?: {label: string; onPress: () => void};
}): ReactElement {
  return (
    <View className="mt-2 min-h-11 flex-row items-center justify-between gap-3 px-5">
      <Label role="heading" weight="bold" className="shrink text-sm text-muted">
        {title}
      </Label>
      {action && (
        <Tappable
          label={action.label}
          className="items-end justify-center"
          onPress={action.onPress}>
          <Label weight="medium" className="text-[15px] text-accent">
            {action.label}
          </Label>
        </Tappable>
      )}
    </View>
  );
}
