import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../constants/modes';
import { useTheme } from '../../hooks/useTheme';

/** A circle for pain and a diamond for mood, so that a mode never relies on colour alone. */
export function ModeMark({ mode }: { mode: Mode }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles[mode], { backgroundColor: colors[mode] }]} />;
}

const styles = StyleSheet.create({
  pain: { width: 8, height: 8, borderRadius: 4 },
  mood: { width: 7, height: 7, margin: 0.5, transform: [{ rotate: '45deg' }] },
});
