import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../src/components/common/Screen';
import { Title } from '../../src/components/common/Title';
import { BackupRow } from '../../src/components/settings/BackupRow';
import { RemindersSection } from '../../src/components/settings/RemindersSection';
import { SettingsGroup, SettingsSection } from '../../src/components/settings/SettingsGroup';
import { ActionRow } from '../../src/components/settings/SettingsRow';
import { TrackingSection } from '../../src/components/settings/TrackingSection';
import { SPACING } from '../../src/constants/spacing';
import type { TabProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Title>Settings</Title>
        <TrackingSection onEditLabel={() => navigation.navigate('SubjectLabel')} />
        <RemindersSection />
        <SettingsSection title="Your data">
          <SettingsGroup>
            <BackupRow title="Save a backup" />
            <ActionRow
              icon="trash-outline"
              title="Delete all data"
              isDestructive
              onPress={() => navigation.navigate('DeleteAll')}
            />
          </SettingsGroup>
        </SettingsSection>
        <SettingsSection title="About">
          <SettingsGroup>
            <ActionRow
              icon="information-circle-outline"
              title="About Tidemark"
              detail="Privacy, the pain scale and version"
              onPress={() => navigation.navigate('About')}
            />
          </SettingsGroup>
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.md },
});
