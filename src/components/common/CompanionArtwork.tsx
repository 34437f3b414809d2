import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Expression } from './Expression';

/** Two pebbles side by side, centred in the space that a screen leaves free. */
export function CompanionArtwork(): ReactElement {
  return (
    <View style={styles.artwork}>
      <Expression mode="mood" value={7} size={148} />
      <View style={styles.companion}>
        <Expression mode="pain" value={1} size={100} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'center',
    marginVertical: 'auto',
  },
  companion: { marginLeft: -36, marginBottom: 4 },
});
