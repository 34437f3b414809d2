import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/spacing';
import { IconButton } from './IconButton';
import { Screen } from './Screen';

interface StackScreenProps {
  children: ReactNode;
  /** Centred beside the back button. */
  headerContent?: ReactNode;
  /** Pinned to the bottom and kept above the keyboard, so text fields belong here. */
  footer?: ReactNode;
  padding?: number;
}

/** A screen outside the tabs: a back button, scrolling content and an optional footer. */
export function StackScreen({
  children,
  headerContent,
  footer,
  padding = SPACING.lg,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === key);
  const { bottom } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(bottom, SPACING.md) };

  return (
    <Screen>
      {/* Android draws edge to edge, so it needs the padding behaviour too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { paddingHorizontal: padding }]}>
          <View style={styles.headerContent}>{headerContent}</View>
          {!isFirstRoute && (
            <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          )}
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal: padding },
            !footer && bottomPadding,
          ]}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { paddingHorizontal: padding }, bottomPadding]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { height: 60, flexDirection: 'row', alignItems: 'center' },
  headerContent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
