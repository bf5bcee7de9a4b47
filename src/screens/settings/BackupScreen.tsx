import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExportBackupCard } from '@/components/backup/ExportBackupCard';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/theme';

export function BackupScreen(): ReactElement {
  return (
    <DetailScreen title="Backup and restore">
      <SectionHeading title="Back up" />
      <ExportBackupCard />

      <SectionHeading title="Restore" />
      <Card style={styles.restoreCard}>
        <ListRow
          title="From a backup file"
          subtitle="See what it holds, then decide"
          leading={<IconCircle icon="import" tint="teal" />}
        />
        <RestoreBackupButton variant="outline" />
      </Card>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  restoreCard: { gap: spacing.xs, paddingTop: 0 },
});
