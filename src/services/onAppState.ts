import {AppState} from 'react-native';

import type {Unsubscribe} from './Unsubscribe';

/** The state is unknown for a moment at launch, when the app is in front. */
export const isInFront = (): boolean =>
  AppState.currentState !== 'background' &&
  AppState.currentState !== 'inactive';

export function onAppState(listener: (inFront: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}

export const onReturn = (listener: () => void): Unsubscribe =>
  onAppState(inFront => inFront && listener());
