import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { Button } from '../common/Button';

interface TimePickerPanelProps {
  children: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Adds Cancel and Set time to an inline picker, which has no buttons of its own. */
export function TimePickerPanel({
  children,
  onConfirm,
  onCancel,
}: TimePickerPanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      {children}
      <View style={styles.buttons}>
        <Button label="Cancel" variant="text" onPress={onCancel} style={styles.button} />
        <Button label="Set time" onPress={onConfirm} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingBottom: SPACING.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
