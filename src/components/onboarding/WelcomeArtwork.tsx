import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScaleLevel } from '../../constants/scales';
import { SPACING } from '../../constants/spacing';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { Expression } from '../common/Expression';
import { Glow } from '../common/Glow';

export function WelcomeArtwork(): ReactElement {
  const { width, isShort } = useScreenSize();
  const { isLargeText } = useTheme();
  const centerSize = Math.min(width, 430) * (isShort ? 0.36 : 0.44);
  const sideSize = centerSize * 0.6;
  return (
    <View style={[styles.artwork, isLargeText && styles.scrolledArtwork]}>
      <Expression mode="pain" value={5} size={sideSize} />
      <View style={{ marginHorizontal: -centerSize * 0.08, marginBottom: 6 }}>
        <Glow color={getScaleLevel('mood', 9).color} />
        <View>
          <Expression mode="mood" value={9} size={centerSize} />
        </View>
      </View>
      <Expression mode="mood" value={2} size={sideSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  // Keeps the glow inside the scroll view when the content starts at its top edge.
  scrolledArtwork: { paddingTop: SPACING.xl },
});
