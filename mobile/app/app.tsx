import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { preferencesLoaded } from '@/stores/preferences';
import { fonts } from '@/theme/fonts';
import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './navigation/root-navigator';
import { Providers } from './providers';

void preventAutoHideAsync();

// The splash stays until the theme is known. A font that fails to load must not keep the plan hidden.
const startup = Promise.allSettled([loadAsync(fonts), preferencesLoaded]);

export function App() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) hide();
    else void startup.then(() => setReady(true));
  }, [ready]);

  if (!ready) return null;
  return (
    <Providers>
      <ErrorBoundary>
        <RootNavigator hasHousehold />
      </ErrorBoundary>
    </Providers>
  );
}
