import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import type {Weight} from '@/constant/fonts';
import {useTypeface} from '@/hooks/useTypeface';

import {classes} from './classes';

/** All text off the glass: 16 px ink unless its classes say otherwise. */
export function Label({
  weight = 'regular',
  className,
  style,
  ...props
}: TextProps & {weight?: Weight}): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={classes('min-w-0 text-base text-ink', className)}
      style={[useTypeface(weight), style]}
      {...props}
    />
  );
}
