import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const LONG_VALUE_LENGTH = 6;

interface RowLabel {
  icon: IconName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
}

/** A row whose controls are its children. At large text sizes the icon gives way to the text. */
export function SettingsRow({
  icon,
  title,
  detail,
  isDestructive,
  children,
}: RowLabel & { children?: ReactNode }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ActionRowProps extends RowLabel {
  /** The current value: beside the title if it is short, and below it otherwise. */
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionRow({ value, isBusy, onPress, ...label }: ActionRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const isValueInline = value !== undefined && value.length <= LONG_VALUE_LENGTH && !isLargeText;
  return (
    <Touchable
      aria-label={value ? `${label.title} ${value}` : label.title}
      accessibilityHint={label.detail}
      aria-busy={isBusy}
      onPress={onPress}
    >
      <SettingsRow {...label} detail={isValueInline ? undefined : (value ?? label.detail)}>
        {isValueInline && <AppText color="secondaryText">{value}</AppText>}
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="chevron-forward" size={16} color="secondaryText" />
        )}
      </SettingsRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, paddingVertical: SPACING.sm },
});
