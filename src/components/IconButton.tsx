import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import type {ColorToken} from '@/constant/colors';
import {useColors} from '@/hooks/useColors';

import {Tappable} from './Tappable';
import {classes} from './classes';

export function IconButton({
  icon: Icon,
  label,
  tone = 'ink',
  filled = false,
  disabled,
  className,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  tone?: ColorToken;
  filled?: boolean;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}): ReactElement {
  const color = useColors()[tone];
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={onPress}
      className={classes('items-center justify-center', className)}>
      <Icon size={22} color={color} fill={filled ? color : 'none'} />
    </Tappable>
  );
}
