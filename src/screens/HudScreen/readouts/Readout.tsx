import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/** One fact on the glass, which a screen reader takes as a whole. */
export function Readout({
  name,
  label,
  ...props
}: ViewProps & {name: string; label: string}): ReactElement {
  return (
    <View
      accessible
      role="img"
      testID={`hud-${name}`}
      aria-label={label}
      {...props}
    />
  );
}
