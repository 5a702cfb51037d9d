import type {ReactElement, ReactNode} from 'react';
import {Platform, ScrollView} from 'react-native';

/** A row answers the first tap with the keyboard open, and a drag puts the keyboard away. */
export function RowScroller({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // The browser takes any scroll for a drag, and would blur the field as the list shrinks.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerClassName="grow">
      {children}
    </ScrollView>
  );
}
