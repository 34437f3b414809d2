import { useCalendars, useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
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
  const [size, setSize] = useState<ScreenSize>(() => Dimensions.get('window'));
  const backgroundColor = theme.colors.background;

  // The native root view shows through during transitions.
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width !== size.width || layout.height !== size.height) setSize(layout);
  }

  return (
    <GestureHandlerRootView onLayout={updateSize} style={{ flex: 1, backgroundColor }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <FormatsContext value={formats}>
            <ScreenSizeContext value={size}>{children}</ScreenSizeContext>
          </FormatsContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
