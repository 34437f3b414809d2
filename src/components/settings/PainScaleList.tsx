import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCALES } from '../../constants/scales';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../common/AppText';
import { Expression } from '../common/Expression';
import { SettingsGroup } from './SettingsGroup';

export function PainScaleList(): ReactElement {
  return (
    <SettingsGroup>
      {SCALES.pain.map(({ mode, value, label, description }) => (
        <View key={value} accessible style={styles.level}>
          <Expression mode={mode} value={value} size={44} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" maxScale={1.6}>{`${value} · ${label}`}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  level: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
