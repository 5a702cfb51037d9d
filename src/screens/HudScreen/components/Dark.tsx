import {useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';

const RETRY_MS = 5000;

/** Stands in for a readout that crashed, and gives it another try, since the next value may be sound. */
export function Dark({resetErrorBoundary}: FallbackProps): null {
  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, RETRY_MS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);
  return null;
}
