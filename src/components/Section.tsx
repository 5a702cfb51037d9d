import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Label} from './Label';

/** A group of rows under a grey band. */
export function Section({
  title,
  first = false,
  children,
}: {
  title?: string;
  /** The first on a page has no band. */
  first?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="pb-2">
      {!first && <View className="mb-2 h-2 bg-sunken" />}
      {title !== undefined && (
        <Label
          role="heading"
          weight="bold"
          className="px-5 pb-1 pt-3 text-sm text-muted">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
}
