import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Expression } from './Expression';

const MIN_SIZE = 64;
const MAX_SIZE = 180;

/** Two pebbles in the space that a screen leaves free. They shrink with it, and then disappear. */
export function CompanionArtwork(): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent }) => setSize(Math.min(nativeEvent.layout.height, MAX_SIZE))}
    >
      {size >= MIN_SIZE && (
        <View style={styles.artwork}>
          <Expression mode="mood" value={7} size={size} />
          <View style={{ marginLeft: -size * 0.24, marginTop: size * 0.27 }}>
            <Expression mode="pain" value={1} size={size * 0.68} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  artwork: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
