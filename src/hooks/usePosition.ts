import {useEffect, useState} from 'react';

import {distanceM} from '@/engine/geo/measure';
import {isExact} from '@/engine/places/standing';
import type {Fix} from '@/models/Fix';
import type {LocationAccess} from '@/services/location/LocationService';

import {useInFront} from './useInFront';
import {useServices} from './useServices';

interface Position {
  fix: Fix | null;
  /** Null until it is known. */
  access: LocationAccess | null;
}

/**
 * Where the phone is, while this screen is in front. It never prompts, and
 * changes only after `stepM` or once a vague fix has become exact.
 */
export function usePosition(stepM: number): Position {
  const services = useServices();
  const inFront = useInFront();
  const [fix, setFix] = useState<Fix | null>(null);
  const [access, setAccess] = useState<LocationAccess | null>(null);
  useEffect(() => {
    if (!inFront) {
      return;
    }
    const stop = services.location.watch(
      next =>
        setFix(last =>
          last &&
          distanceM(last, next) < stepM &&
          (isExact(last) || !isExact(next))
            ? last
            : next,
        ),
      setAccess,
    );
    return () => {
      stop();
      setFix(null);
    };
  }, [services, inFront, stepM]);
  return {fix, access};
}
