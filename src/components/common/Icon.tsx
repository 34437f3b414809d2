import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import type { Palette } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
