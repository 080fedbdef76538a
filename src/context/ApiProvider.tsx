import NetInfo from '@react-native-community/netinfo';
import { createContext, type PropsWithChildren } from 'react';
import { SERVER_URL } from '../lib/adapters/serverUrl';
import { createApiClient, type ApiClient } from '../lib/api/client';
import { useRequired } from './required';

// Only the connection's state is used. NetInfo would otherwise poll a third party to test the internet.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

const client = createApiClient(SERVER_URL);
const ApiContext = createContext<ApiClient | undefined>(undefined);

export function ApiProvider({ children }: PropsWithChildren) {
  return <ApiContext value={client}>{children}</ApiContext>;
}

export function useApi(): ApiClient {
  return useRequired(ApiContext);
}
