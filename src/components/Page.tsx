import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header} from './Header';

/** The shell of a screen: safe area, header, a body that scrolls, and a footer above the keyboard. */
export function Page({
  title,
  header,
  footer,
  scrolls = true,
  children,
}: {
  title?: string;
  /** Stands in the header, after the title. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Turn off for a body that is itself a list. */
  scrolls?: boolean;
  children: ReactNode;
}): ReactElement {
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-surface"
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{flex: 1, width: '100%', maxWidth: 720}}>
        <Header title={title}>{header}</Header>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow pb-5">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className="flex-row gap-3 px-5 pb-4 pt-2">{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
