import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {useColors} from '@/hooks/useColors';

import {Label} from './Label';
import {Tappable} from './Tappable';
import {classes} from './classes';

/** A pill: a button, or with `selected` a checkbox or one choice of several. */
export function Chip({
  title,
  icon: Icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  onPress,
  onLongPress,
}: {
  title: string;
  icon?: LucideIcon;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  onPress: () => void;
  onLongPress?: () => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      label={title}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      onLongPress={onLongPress}
      className={classes(
        'max-w-[280px] shrink flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
        selected ? 'border-accent bg-tint' : 'border-outline',
      )}>
      {Icon && <Icon size={16} color={colors.accent} style={{flexShrink: 0}} />}
      <Label
        weight="medium"
        numberOfLines={1}
        className={classes('shrink text-[15px]', selected && 'text-accent')}>
        {title}
      </Label>
    </Tappable>
  );
}
