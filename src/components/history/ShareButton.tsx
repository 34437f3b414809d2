import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ShareButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShareButton({ isBusy, onPress }: ShareButtonProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(isBusy ? 'Preparing the image' : undefined);
  return (
    <Touchable
      aria-label="Share"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="share-outline" size={19} />
      )}
      <AppText variant="bodyStrong" color="accent" maxScale={1.2}>
        {isBusy ? 'Preparing…' : 'Share'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
