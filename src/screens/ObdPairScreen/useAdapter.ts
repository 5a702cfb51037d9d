import {useEffect, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import type {ObdStatus} from '@/services/obd/Obd';

export interface AdapterState {
  status: ObdStatus;
  rpm: number | null;
}

const CONNECTING: AdapterState = {status: 'connecting', rpm: null};

/** Stays connected to the adapter for as long as it is given. */
export function useAdapter(deviceId: string | null): AdapterState {
  const services = useServices();
  const [state, setState] = useState({...CONNECTING, deviceId});
  useEffect(() => {
    if (deviceId === null) {
      return undefined;
    }
    const stop = services.obd.watch(
      deviceId,
      sample => setState(last => ({...last, rpm: sample?.rpm ?? null})),
      status => setState({status, rpm: null, deviceId}),
    );
    return () => {
      stop();
      setState({...CONNECTING, deviceId: null});
    };
  }, [services, deviceId]);
  return state.deviceId === deviceId ? state : CONNECTING;
}
