import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../constants/colors';
import type { Mode } from '../../constants/modes';
import { RADIUS, SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineAction, type Action } from './InlineAction';

/** A notice can stand in a pinned footer, which must leave room for its buttons. */
const MAX_NOTICE_SCALE = 1.6;

interface NoticeProps {
  text: string;
  icon: IconName;
  tone?: Mode | 'accent' | 'danger';
  action?: Action;
  /** Set for a notice that reports an event, so that a screen reader speaks it at once. */
  isAlert?: boolean;
}

export function Notice({
  text,
  icon,
  tone = 'accent',
  action,
  isAlert = false,
}: NoticeProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  useAnnouncement(isAlert ? text : undefined);
  return (
    <View
      style={[
        styles.notice,
        isLargeText && styles.wrapped,
        {
          backgroundColor: applyOpacity(colors[tone], 0.09),
          borderColor: applyOpacity(colors[tone], 0.35),
        },
      ]}
    >
      {!isLargeText && <Icon name={icon} size={20} color={tone} />}
      <AppText
        role={isAlert ? 'alert' : undefined}
        variant="secondaryStrong"
        maxScale={MAX_NOTICE_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && <InlineAction {...action} />}
    </View>
  );
}

export function ErrorNotice({ text }: { text: string }): ReactElement {
  return <Notice text={text} icon="alert-circle-outline" tone="danger" isAlert />;
}

export function WriteErrorNotice(): ReactElement {
  return <ErrorNotice text="That wasn’t saved. Check the phone has free space, then try again." />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  wrapped: { flexWrap: 'wrap' },
  text: { flex: 1, paddingVertical: SPACING.sm },
});
