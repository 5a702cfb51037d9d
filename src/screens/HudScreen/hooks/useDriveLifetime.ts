import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {drivePlanAtom} from '@/atoms/drive';
import {useServices} from '@/hooks/useServices';

/** The HUD and the drive end together, whichever ends first. */
export function useDriveLifetime(): void {
  const {drive} = useServices();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const ended = useAtomValue(drivePlanAtom) === null;

  useEffect(() => () => drive.stop(), [drive]);

  useEffect(() => {
    if (ended && focused) {
      navigation.navigate('Home', undefined, {pop: true});
    }
  }, [ended, focused, navigation]);
}
