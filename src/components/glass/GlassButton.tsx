import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {paletteAtom} from '@/atoms/glass';
import {Label} from '@/components/Label';
import {Tappable} from '@/components/Tappable';
import {classes} from '@/components/classes';

/** An outlined button for the HUD's black ground. It is never mirrored. */
export function GlassButton({
  title,
  icon: Icon,
  selected,
  large = false,
  className,
  onPress,
}: {
  title: string;
  /** Shows in place of the title. */
  icon?: LucideIcon;
  /** Makes it one choice of several. */
  selected?: boolean;
  large?: boolean;
  className?: string;
  onPress: () => void;
}): ReactElement {
  const {main, soft, faint} = useAtomValue(paletteAtom);
  return (
    <Tappable
      label={title}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      className={classes(
        'items-center justify-center rounded-[14px] border-2 bg-black px-3.5',
        large && 'min-h-14 px-7',
        className,
      )}
      style={{borderColor: selected === false ? faint : main}}>
      {Icon ? (
        <Icon size={32} color={main} />
      ) : (
        <Label
          weight="bold"
          className={classes('text-center', large ? 'text-xl' : 'text-[15px]')}
          style={{color: selected === false ? soft : main}}>
          {title}
        </Label>
      )}
    </Tappable>
  );
}
