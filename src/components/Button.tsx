import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {useColors} from '@/hooks/useColors';

import {Label} from './Label';
import {Tappable} from './Tappable';
import {classes} from './classes';

const LOOKS = {
  primary: {fill: 'bg-brand', text: 'white'},
  secondary: {fill: 'bg-field', text: 'ink'},
  danger: {fill: 'bg-field', text: 'danger'},
} as const;

export function Button({
  title,
  icon: Icon,
  look = 'primary',
  busy = false,
  disabled = false,
  className,
  onPress,
}: {
  title: string;
  icon?: LucideIcon;
  look?: keyof typeof LOOKS;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}): ReactElement {
  const color = useColors()[LOOKS[look].text];
  return (
    <Tappable
      label={title}
      disabled={disabled || busy}
      onPress={onPress}
      className={classes(
        'min-h-14 flex-row items-center justify-center gap-2 rounded-[14px] px-3 py-2',
        LOOKS[look].fill,
        className,
      )}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} style={{flexShrink: 0}} />
      )}
      <Label
        weight="bold"
        className="shrink text-center text-[17px]"
        style={{color}}>
        {title}
      </Label>
    </Tappable>
  );
}
