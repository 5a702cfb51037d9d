import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {paletteAtom} from '@/atoms/glass';
import {Label} from '@/components/Label';
import {Tappable} from '@/components/Tappable';
import {classes} from '@/components/classes';

/** An outlined button for the HUD's black ground. It is never mirrored. */
export function GlassButton({
  title,
  large = false,
  onPress,
}: {
  title: string;
  large?: boolean;
  onPress: () => void;
}): ReactElement {
  const {main} = useAtomValue(paletteAtom);
  return (
    <Tappable
      label={title}
      onPress={onPress}
      className={classes(
        'items-center justify-center rounded-[14px] border-2 px-3.5',
        large && 'min-h-14 px-7',
      )}
      style={{borderColor: main}}>
      <Label
        weight="bold"
        className={classes('text-center', large ? 'text-xl' : 'text-[15px]')}
        style={{color: main}}>
        {title}
      </Label>
    </Tappable>
  );
}
