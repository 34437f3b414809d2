import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { AdaptersContext } from '../src/hooks/useAdapters';
import { useAppStateChange } from '../src/hooks/useAppStateChange';
import type { Adapters } from '../src/services/adapters';
import { connectStore } from '../src/store/connectStore';
import { createStore } from '../src/store/createStore';
import { launchApp, resumeApp } from '../src/store/thunks/lifecycle';
import { DisplayProvider } from './DisplayProvider';
import { FONT_ASSETS } from './fontAssets';
import { LaunchGate } from './LaunchGate';

/** `adapters` must keep its identity for the life of the component. */
export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [store] = useState(() => createStore(adapters));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    const disconnect = connectStore(store, adapters);
    void store.dispatch(launchApp());
    return disconnect;
  }, [store, adapters]);

  useAppStateChange((status) => {
    if (status === 'active') void store.dispatch(resumeApp());
  });

  return (
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <DisplayProvider>
          <StatusBar style="auto" />
          {/* If a font fails to load, the system font stands in. */}
          {(areFontsLoaded || fontError) && <LaunchGate />}
        </DisplayProvider>
      </Provider>
    </AdaptersContext>
  );
}
