import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';

import {classes} from '@/components/classes';

const IDLE_MS = 15_000;

/** Holds a panel beside the glass or under it. */
export function PanelFrame({
  beside,
  onIdle,
  children,
}: {
  beside: boolean;
  /** Called when it has not been touched for a while. */
  onIdle?: () => void;
  children: ReactNode;
}): ReactElement {
  const [touches, setTouches] = useState(0);
  useEffect(() => {
    if (onIdle) {
      const timer = setTimeout(onIdle, IDLE_MS);
      return () => clearTimeout(timer);
    }
  }, [onIdle, touches]);
  return (
    <View
      onTouchStart={() => setTouches(touches + 1)}
      className={classes(
        'm-1.5 overflow-hidden rounded-[20px] bg-surface',
        beside ? 'w-[340px]' : 'h-[62%]',
      )}>
      {children}
    </View>
  );
}
