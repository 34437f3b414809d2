import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { compareEntries } from '../../domain/entries';
import { formatEntryCount } from '../../domain/formats';
import type { Diary } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { Card } from '../common/Card';
import { FeatureList, type Feature } from '../common/FeatureList';
import { formatDateSpan } from '../history/historyText';

export const BackupPreview = memo(function BackupPreview(props: { backup: Diary }): ReactElement {
  const { settings, entries } = props.backup;
  const formats = useFormats();
  const features: Feature[] = [
    { icon: 'person-outline', text: settings.subjectLabel },
    { icon: 'calendar-outline', text: formatDateSpan([...entries].sort(compareEntries), formats) },
    { icon: 'albums-outline', text: formatEntryCount(entries.length) },
  ];
  return (
    <Card style={styles.card}>
      <FeatureList features={features.filter(({ text }) => text !== '')} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});
