import {useState} from 'react';

import {useCountdown} from '@/hooks/useCountdown';
import {useInFront} from '@/hooks/useInFront';

const STARTS_AFTER_S = 5;

interface AutoStart {
  /** Null unless it is counting. */
  secondsLeft: number | null;
  cancel: () => void;
}

/** Counts down while there is a route to see, and starts at most once. */
export function useAutoStart(
  wanted: boolean,
  hasRoute: boolean,
  onStart: () => void,
): AutoStart {
  const [isArmed, setArmed] = useState(wanted);
  const cancel = (): void => setArmed(false);
  const isCounting = useInFront() && isArmed && hasRoute;
  const left = useCountdown(STARTS_AFTER_S, isCounting, () => {
    cancel();
    onStart();
  });
  return {secondsLeft: isCounting ? left : null, cancel};
}
