import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Label} from './Label';
import {Tappable} from './Tappable';
import {classes} from './classes';

/** One of a few choices, such as a route or a plan. Set them in a `radiogroup`. */
export function OptionCard({
  title,
  detail,
  badge,
  badgeTone = 'caution',
  selected,
  onPress,
}: {
  title: string;
  detail: string;
  badge?: string;
  badgeTone?: 'caution' | 'brand';
  selected: boolean;
  onPress: () => void;
}): ReactElement {
  const isCaution = badgeTone === 'caution';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={[title, detail, badge].filter(Boolean).join(', ')}
      onPress={onPress}
      className={classes(
        'flex-row items-center gap-3 rounded-[14px]',
        selected
          ? 'border-2 border-accent bg-tint px-[15px] py-[9px]'
          : 'border border-outline px-4 py-2.5',
      )}>
      <View className="flex-1">
        <Label
          weight="bold"
          className={classes('text-lg', selected && 'text-accent')}>
          {title}
        </Label>
        <Label numberOfLines={2} className="text-sm text-muted">
          {detail}
        </Label>
      </View>
      {!!badge && (
        <View
          className={classes(
            'max-w-[45%] rounded-md px-2 py-1',
            isCaution ? 'bg-amber' : 'bg-brand',
          )}>
          <Label
            weight="medium"
            className={classes(
              'text-center text-[13px]',
              isCaution ? 'text-caution' : 'text-white',
            )}>
            {badge}
          </Label>
        </View>
      )}
    </Tappable>
  );
}
