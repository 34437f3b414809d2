import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { StackScreen } from '../common/StackScreen';
import { Title } from '../common/Title';

const STEP_NUMBERS = [1, 2, 3, 4];

interface OnboardingStepProps {
  /** Omitted outside the four numbered steps. */
  stepNumber?: number;
  heading?: { title: string; subtitle: string };
  footer: ReactNode;
  children: ReactNode;
}

function StepDots({ stepNumber }: { stepNumber: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      style={styles.dots}
    >
      {STEP_NUMBERS.map((number) => (
        <View
          key={number}
          style={[
            styles.dot,
            number === stepNumber && styles.currentDot,
            { backgroundColor: number <= stepNumber ? FIXED_COLORS.gold : colors.elevated },
          ]}
        />
      ))}
    </View>
  );
}

export function OnboardingStep({
  stepNumber,
  heading,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const { isShort } = useScreenSize();
  return (
    <StackScreen
      padding={isShort ? SPACING.lg : SPACING.xl}
      headerContent={stepNumber !== undefined && <StepDots stepNumber={stepNumber} />}
      footer={footer}
    >
      {heading && (
        <View style={[styles.heading, !isShort && styles.spaciousHeading]}>
          <Title>{heading.title}</Title>
          <AppText color="secondaryText" maxScale={1.5}>
            {heading.subtitle}
          </AppText>
        </View>
      )}
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  currentDot: { width: 24 },
  heading: { gap: SPACING.xs },
  spaciousHeading: { paddingVertical: SPACING.sm },
});
