import {vars} from 'nativewind';
import {type ReactElement, useMemo} from 'react';
import {View, type ViewProps} from 'react-native';

import {useColors} from '@/hooks/useColors';

/** Gives the colour classes their values. A modal needs its own, as it may leave the root. */
export function ThemeScope({style, ...props}: ViewProps): ReactElement {
  const colors = useColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, value]) => [`--${token}`, value]),
        ),
      ),
    [colors],
  );
  return <View style={[variables, style]} {...props} />;
}
