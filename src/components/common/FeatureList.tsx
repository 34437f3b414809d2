import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface Feature {
  icon: IconName;
  text: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  return (
    <View style={styles.list}>
      {features.map(({ icon, text }) => (
        <View key={icon} style={styles.feature}>
          <Icon name={icon} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flexShrink: 1 },
});
