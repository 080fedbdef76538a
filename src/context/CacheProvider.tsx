import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider, useSelector } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { savedRowsReducer, type SavedRows } from '../lib/saved/rows';
import { catalogueQueries } from './catalogueQueries';
import { useOnline } from './ConnectivityProvider';
import { useSources, type Sources } from './DownloadsProvider';

function createStore(sources: Sources) {
  const store = configureStore({
    reducer: { saved: savedRowsReducer(AsyncStorage), [catalogueQueries.reducerPath]: catalogueQueries.reducer },
    // The development checks would walk every note of a score on each action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: sources }, serializableCheck: false, immutableCheck: false }).concat(
        catalogueQueries.middleware,
      ),
    // By default an answer would wait for the next frame before it is rendered.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
  return { store, persistor: persistStore(store) };
}

export function CacheProvider({ children }: PropsWithChildren) {
  const sources = useSources();
  const online = useOnline();
  const [{ store, persistor }] = useState(() => createStore(sources));

  useEffect(() => {
    const { onOnline, onOffline } = catalogueQueries.internalActions;
    if (online !== store.getState().catalogue.config.online) store.dispatch(online ? onOnline() : onOffline());
  }, [store, online]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}

type State = ReturnType<ReturnType<typeof createStore>['store']['getState']>;

export function useSavedRows(): SavedRows['rows'] {
  return useSelector((state: State) => state.saved.rows);
}
