import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { LIGHT_PALETTE } from '../../constants/colors';
import { SHARE_IMAGE_WIDTH } from '../../constants/shareImage';
import { useAdapters } from '../../hooks/useAdapters';
import { FIXED_LIGHT_THEME, ThemeContext } from '../../hooks/useTheme';
import { waitForFrame } from '../../services/waitForFrame';
import { ShareReport, type ShareReportProps } from './ShareReport';

interface ShareCaptureProps extends ShareReportProps {
  onFinish: (outcome: 'done' | 'failed') => void;
}

/** Lays the report out off screen and shares it as an image, once per mount. */
export function ShareCapture({ onFinish, ...reportProps }: ShareCaptureProps): ReactElement {
  const { fileExchange } = useAdapters();
  const view = useRef<View>(null);
  const hasStarted = useRef(false);

  async function shareImage({ nativeEvent }: LayoutChangeEvent): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    const { width, height } = nativeEvent.layout;
    try {
      await waitForFrame();
      if (!view.current) return;
      const fileName = `tidemark-history-${reportProps.today}.png`;
      await fileExchange.shareImage(fileName, { view: view.current, width, height });
      onFinish('done');
    } catch {
      onFinish('failed');
    }
  }

  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={view}
        testID="share-image"
        collapsable={false}
        onLayout={(event) => void shareImage(event)}
        style={styles.image}
      >
        <ThemeContext value={FIXED_LIGHT_THEME}>
          <ShareReport {...reportProps} />
        </ThemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: {
    position: 'absolute',
    top: 0,
    left: -2 * SHARE_IMAGE_WIDTH,
    width: SHARE_IMAGE_WIDTH,
  },
  image: { backgroundColor: LIGHT_PALETTE.background },
});
