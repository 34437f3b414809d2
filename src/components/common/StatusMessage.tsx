import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Expression } from './Expression';
import type { Action } from './InlineAction';

interface StatusMessageProps {
  title: string;
  detail?: string;
  action?: Action;
  isError?: boolean;
}

/** An empty or failed state that fills the space it is given. */
export function StatusMessage({
  title,
  detail,
  action,
  isError,
}: StatusMessageProps): ReactElement {
  const { isShort } = useScreenSize();
  useAnnouncement(isError ? title : undefined);
  return (
    <View style={styles.container}>
      <Expression mode="mood" value={isError ? 3 : 6} size={isShort ? 112 : 168} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {detail && (
        <AppText color="secondaryText" isCentered>
          {detail}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingMessage({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={text} size="large" color={colors.accent} />
      <AppText aria-hidden color="secondaryText" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  action: { minWidth: 220, marginTop: SPACING.sm },
});
