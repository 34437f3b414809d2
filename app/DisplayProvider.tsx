import { useCalendars, useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createFormats } from '../src/domain/formats';
import { FormatsContext } from '../src/hooks/useFormats';
import { ScreenSizeContext, type ScreenSize } from '../src/hooks/useScreenSize';
import { useSystemTheme } from '../src/hooks/useSystemTheme';
import { ThemeContext } from '../src/hooks/useTheme';

/** The root view. Provides the theme, the regional formats, the screen size and the insets. */
export function DisplayProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useSystemTheme();
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const formats = useMemo(
    () => createFormats(regionCode, uses24hourClock),
    [regionCode, uses24hourClock],
  );
  const rootView = useRef<View>(null);
  const [size, setSize] = useState<ScreenSize | null>(null);
  const backgroundColor = theme.colors.background;

  // The native root view shows through during transitions.
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  const updateSize = useCallback(() => {
    if (!rootView.current) return;
    const { width, height } = rootView.current.getBoundingClientRect();
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  // Measures before the first frame, which onLayout alone would not.
  useLayoutEffect(updateSize, [updateSize]);

  return (
    <View ref={rootView} onLayout={updateSize} style={{ flex: 1, backgroundColor }}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeContext value={theme}>
            <FormatsContext value={formats}>
              {size && <ScreenSizeContext value={size}>{children}</ScreenSizeContext>}
            </FormatsContext>
          </ThemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </View>
  );
}
