import {useEffect, useRef} from 'react';
import {Platform, View} from 'react-native';

import {phone} from './FakePhone';

const DISMISSAL_MS = 20;

/** iOS takes a modal down a little later than it is asked to, and refuses another until then. */
export default function Modal({visible, onDismiss, children, ...props}) {
  const dismissed = useRef(null);
  useEffect(() => {
    dismissed.current = onDismiss;
    return () => {
      dismissed.current = null;
    };
  });
  useEffect(() => {
    if (visible && Platform.OS === 'ios') {
      phone.frozen ||= phone.modals > 0;
      phone.modals++;
      return () => {
        setTimeout(() => {
          phone.modals--;
          dismissed.current?.();
        }, DISMISSAL_MS);
      };
    }
  }, [visible]);
  return visible ? <View {...props}>{children}</View> : null;
}
