import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Keeps a full-screen view's content clear of notches and the home bar. */
export function useSafePadding(): ViewStyle {
  const {top, right, bottom, left} = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
}
