import type {ReactElement} from 'react';
// eslint-disable-next-line no-restricted-imports
import {Pressable, type PressableProps} from 'react-native';

import {classes} from './classes';

/** The one pressable: named for screen readers, thumb-sized, and dimmed while pressed. */
export function Tappable({
  label,
  className,
  ...props
}: PressableProps & {label: string}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={classes(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
