import { createContext, useState, type PropsWithChildren } from 'react';
import { SERVER_URL } from '../lib/adapters/serverUrl';
import { createApiClient, type ApiClient } from '../lib/api/client';
import { useRequired } from './required';

const ApiContext = createContext<ApiClient | undefined>(undefined);

export function ApiProvider({ children }: PropsWithChildren) {
  const [api] = useState(() => createApiClient(SERVER_URL));
  return <ApiContext value={api}>{children}</ApiContext>;
}

export const useApi = (): ApiClient => useRequired(ApiContext);
