import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DeleteAllDataRow } from '@/components/backup/DeleteAllDataRow';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Sheet } from '@/components/layout/Sheet';
import { UnitSystemSheet, UNIT_SYSTEM_LABELS } from '@/components/settings/UnitSystemSheet';
import { CardList } from '@/components/ui/CardList';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Typography } from '@/components/ui/Typography';
import { DISCLAIMER } from '@/content/disclaimer';
import { toCalendarDate } from '@/domain/calendar';
import { describeHousehold } from '@/domain/householdText';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectDigestSettings } from '@/redux/selectors/digestSelectors';
import {
  selectHousehold,
  selectPreferences,
  selectRegion,
} from '@/redux/selectors/recordSelectors';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const household = useStoreSelector(selectHousehold);
  const region = useStoreSelector(selectRegion);
  const { unitSystem, lastBackupAt, isWeeklyNudgeEnabled, isExpiryReminderEnabled } =
    useStoreSelector(selectPreferences);
  const isDigestEnabled = useStoreSelector(selectDigestSettings).enabled;
  const [openSheet, setOpenSheet] = useState<'units' | 'disclaimer' | null>(null);

  return (
    <DetailScreen title="Settings">
      <SectionHeading title="Your home" />
      <CardList>
        <ListRow
          title="Household"
          subtitle={describeHousehold(household, formatter)}
          leading={<IconCircle icon="household" tint="blue" />}
          hasChevron
          onPress={() => navigation.navigate('HouseholdSettings')}
        />
        <ListRow
          title="Region and starter pack"
          subtitle={region.name}
          leading={<IconCircle icon="globe" tint="teal" />}
          hasChevron
          onPress={() => navigation.navigate('RegionSettings')}
        />
        <ListRow
          title="Units"
          subtitle={UNIT_SYSTEM_LABELS[unitSystem].title}
          leading={<IconCircle icon="ruler" tint="amber" />}
          hasChevron
          onPress={() => setOpenSheet('units')}
        />
      </CardList>

      <SectionHeading title="Staying on track" />
      <CardList>
        <ListRow
          title="Reminders"
          subtitle={
            isWeeklyNudgeEnabled || isExpiryReminderEnabled ? 'On, at most one a week' : 'Off'
          }
          leading={<IconCircle icon="bell" tint="violet" />}
          hasChevron
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        <ListRow
          title="Weekly digest"
          subtitle={isDigestEnabled ? 'On, after you approve each email' : 'Off'}
          leading={<IconCircle icon="mail" tint="blue" />}
          hasChevron
          onPress={() => navigation.navigate('DigestSettings')}
        />
      </CardList>

      <SectionHeading title="Data and privacy" />
      <CardList>
        <ListRow
          title="Backup and restore"
          subtitle={
            lastBackupAt
              ? `Last backup ${formatter.formatDate(toCalendarDate(lastBackupAt))}`
              : 'No backup yet'
          }
          leading={<IconCircle icon="backup" tint="green" />}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title="Spreadsheets"
          subtitle="Import or export your supplies"
          leading={<IconCircle icon="spreadsheet" tint="teal" />}
          hasChevron
          onPress={() => navigation.navigate('Spreadsheet')}
        />
        <ListRow
          title="Your data"
          subtitle="What is stored, and what can leave"
          leading={<IconCircle icon="shield" tint="violet" />}
          hasChevron
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          title="Disclaimer"
          subtitle="General guidance only"
          leading={<IconCircle icon="info" tint="neutral" />}
          hasChevron
          onPress={() => setOpenSheet('disclaimer')}
        />
      </CardList>

      <CardList>
        <DeleteAllDataRow />
      </CardList>

      {openSheet === 'units' && <UnitSystemSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'disclaimer' && (
        <Sheet title="Disclaimer" isCompact onClose={() => setOpenSheet(null)}>
          <Typography>{DISCLAIMER}</Typography>
        </Sheet>
      )}
    </DetailScreen>
  );
}
