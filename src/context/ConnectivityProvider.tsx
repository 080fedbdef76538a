import NetInfo from '@react-native-community/netinfo';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { SERVER_URL } from '../lib/adapters/serverUrl';

// Only the connection's state is used. NetInfo would otherwise poll a third party to test the internet.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

const OnlineContext = createContext(true);

export function ConnectivityProvider({ children }: PropsWithChildren) {
  const [online, setOnline] = useState(true);
  useEffect(() => NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)), []);
  return <OnlineContext value={online}>{children}</OnlineContext>;
}

export const useOnline = (): boolean => use(OnlineContext);
