import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Separator } from '../common/Separator';

export function SettingsSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
        {props.title}
      </AppText>
      {props.children}
    </View>
  );
}

/** A card with a separator between its rows. */
export function SettingsGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.8, paddingLeft: SPACING.xs },
  group: { paddingHorizontal: SPACING.lg },
});
