import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const inForeground = (): boolean => AppState.currentState !== 'background';

export const useInForeground = (): boolean =>
  useSyncExternalStore(subscribe, inForeground);

/** Whether the driver can see this screen: it is on top, and so is the app. */
export function useInFront(): boolean {
  const foreground = useInForeground();
  return useIsFocused() && foreground;
}
