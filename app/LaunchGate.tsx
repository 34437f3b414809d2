import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../src/components/common/Screen';
import { LoadingMessage, StatusMessage } from '../src/components/common/StatusMessage';
import { SPACING } from '../src/constants/spacing';
import { useAppDispatch, useAppSelector } from '../src/hooks/useAppStore';
import { useHasElapsed } from '../src/hooks/useHasElapsed';
import { launchApp } from '../src/store/thunks/lifecycle';
import { RootNavigator } from './navigation/RootNavigator';

/** After this long, the loading screen replaces the splash screen. */
const SLOW_LAUNCH_MS = 1500;

function StatusScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StatusScreen>
      <StatusMessage
        isError
        title="Something went wrong"
        detail="Everything you saved is still on this phone."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </StatusScreen>
  );
}

/** Keeps the splash screen up until the diary is loaded, or loading has failed. */
export function LaunchGate(): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.diary.status);
  const isSlowLaunch = useHasElapsed(SLOW_LAUNCH_MS, status === 'loading');
  const hasContent = status !== 'loading' || isSlowLaunch;

  useEffect(() => {
    if (hasContent) SplashScreen.hide();
  }, [hasContent]);

  if (!hasContent) return null;
  if (status === 'ready') {
    return (
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <RootNavigator />
      </ErrorBoundary>
    );
  }
  return (
    <StatusScreen>
      {status === 'loading' && <LoadingMessage text="Opening your diary…" />}
      {status === 'readFailed' && (
        <StatusMessage
          isError
          title="Your diary couldn’t be opened"
          detail="Nothing has been changed or lost. If this keeps happening, restart the phone."
          action={{ label: 'Try again', onPress: () => void dispatch(launchApp()) }}
        />
      )}
      {status === 'updateRequired' && (
        <StatusMessage
          isError
          title="Please update Tidemark"
          detail="This diary was saved by a newer version. It is untouched, and will open once the app is updated."
        />
      )}
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.sm },
});
