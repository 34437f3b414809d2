import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE } from '../../constants/colors';
import { formatReminderTitle } from '../../constants/slots';
import { RADIUS, SPACING } from '../../constants/spacing';
import type { ReminderSlot } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useScreenSize } from '../../hooks/useScreenSize';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Expression } from '../common/Expression';

/** Shows each reminder as it will appear on the lock screen. */
export function ReminderPreview({ slots }: { slots: ReminderSlot[] }): ReactElement {
  const { formatTime } = useFormats();
  const { isShort } = useScreenSize();
  return (
    <View style={styles.list}>
      {slots.map(({ id, time }) => (
        <Card key={id} accessible style={[styles.notification, isShort && styles.compact]}>
          <View style={styles.appIcon}>
            <Expression mode="mood" value={6} size={30} />
          </View>
          <AppText variant="bodyStrong" maxScale={1.4} style={styles.title}>
            {formatReminderTitle(id)}
          </AppText>
          <AppText variant="secondary" color="secondaryText" maxScale={1.4}>
            {formatTime(time)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  compact: { paddingVertical: SPACING.xs },
  appIcon: { padding: 2, borderRadius: RADIUS.cell - 3, backgroundColor: DARK_PALETTE.elevated },
  title: { flex: 1 },
});
