import type { SerializedError } from '@reduxjs/toolkit';
import { useOnline } from '../context/ConnectivityProvider';
import type { ApiFailure } from '../lib/api/client';

export type Failure = ApiFailure | 'offline';

/** Names a query's error for the user, telling a device that is offline from a server that is out of reach. */
export function useFailure(error: ApiFailure | SerializedError | undefined): Failure | undefined {
  const online = useOnline();
  if (error === undefined) return undefined;
  if (typeof error !== 'string') return 'server';
  return online || error === 'notFound' ? error : 'offline';
}

/** For lists, which say that the device is offline even before a request has failed. */
export function useListFailure(error: ApiFailure | SerializedError | undefined): Failure | undefined {
  const online = useOnline();
  return useFailure(error) ?? (online ? undefined : 'offline');
}
