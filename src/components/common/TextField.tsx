import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText, getTextStyle } from './AppText';

interface TextFieldProps extends TextInputProps {
  /** The accessible name. The caller also shows it on screen. */
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, fontScale, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  // A line height shifts the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getTextStyle('rowTitle', fontScale);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const message = error ?? hint;

  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoCorrect={false}
        enterKeyHint="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize, color: colors.text, backgroundColor: colors.card },
          { borderColor: error ? colors.danger : validBorderColor },
        ]}
        {...inputProps}
      />
      {message && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          maxScale={1.5}
          color={error ? 'danger' : 'secondaryText'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
