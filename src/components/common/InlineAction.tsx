import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

/** A text button at the end of a line. At large text sizes it takes a line of its own. */
export function InlineAction({ label, onPress }: Action): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.action, isLargeText && styles.ownLine]}>
      <AppText variant="secondaryStrong" color="accent" maxScale={1.6}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center', alignItems: 'flex-end' },
  ownLine: { width: '100%' },
});
