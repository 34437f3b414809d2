import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { ModeChip } from '../../src/components/common/Chip';
import { Icon } from '../../src/components/common/Icon';
import { StackScreen } from '../../src/components/common/StackScreen';
import { Title } from '../../src/components/common/Title';
import { ModeDivider } from '../../src/components/history/ModeDivider';
import { BlankSlotCard, EntryCard } from '../../src/components/history/SlotDetailCard';
import { SPACING } from '../../src/constants/spacing';
import { buildHistoryRows, getRowCells } from '../../src/domain/history';
import { useAppSelector } from '../../src/hooks/useAppStore';
import { useFormats } from '../../src/hooks/useFormats';
import { selectMonthEntries } from '../../src/store/selectors';
import type { StackProps } from '../navigation/routes';

export function DayDetailScreen({ route }: StackProps<'DayDetail'>): ReactElement {
  const { localDate } = route.params;
  const { formatDate } = useFormats();
  const monthEntries = useAppSelector((state) => selectMonthEntries(state, localDate));
  const rows = buildHistoryRows(monthEntries.filter((entry) => entry.localDate === localDate));

  return (
    <StackScreen>
      <View>
        <Title>{formatDate(localDate, 'weekday')}</Title>
        <View style={styles.dateLine}>
          <AppText color="secondaryText" style={styles.date}>
            {formatDate(localDate, 'dateYear')}
          </AppText>
          {rows.map(({ mode }) => (
            <ModeChip key={mode} mode={mode} />
          ))}
        </View>
      </View>
      <View style={styles.cards}>
        {rows.map((row, index) => (
          <Fragment key={row.mode}>
            {index > 0 && <ModeDivider mode={row.mode} height={36} />}
            {getRowCells(row).map(({ slot, entry }) =>
              entry ? (
                <EntryCard key={slot} entry={entry} />
              ) : (
                <BlankSlotCard key={slot} slotKey={{ localDate, slot, mode: row.mode }} />
              ),
            )}
          </Fragment>
        ))}
      </View>
      <View style={styles.footnote}>
        <Icon name="lock-closed-outline" size={15} color="secondaryText" />
        <AppText variant="secondary" color="secondaryText" style={styles.footnoteText}>
          Past check-ins stay as they were recorded.
        </AppText>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  dateLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  date: { flexGrow: 1 },
  cards: { gap: 10 },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  footnoteText: { flexShrink: 1 },
});
