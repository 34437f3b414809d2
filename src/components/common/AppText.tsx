import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { Palette } from '../../constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  isCentered?: boolean;
  /** Lowers the variant's scale limit, for text in a control of fixed size. */
  maxScale?: number;
}

/**
 * The font scale is applied here instead of by the OS, so that layouts with computed heights
 * (History rows, the chart) use exactly the same factor as their text.
 */
export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(fontScale, maxScale)),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
