import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate } from '@/domain/calendar';
import { useBackupExport } from '@/hooks/useBackupExport';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { selectPreferences } from '@/redux/selectors/recordSelectors';
import { spacing } from '@/theme';

import { FieldError } from '../form/FieldError';
import { SwitchRow } from '../form/SwitchRow';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { NewPassphraseSheet } from './NewPassphraseSheet';

export function ExportBackupCard(): ReactElement {
  const { formatDate } = useFormatter();
  const { lastBackupAt } = useStoreSelector(selectPreferences);
  const saveBackup = useBackupExport();
  const plainExport = useSubmission(() => saveBackup(null));
  const [isProtected, setIsProtected] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <CardList>
        <ListRow
          title={
            lastBackupAt
              ? `Last backup ${formatDate(toCalendarDate(lastBackupAt))}`
              : 'No backup yet'
          }
          subtitle="One file with everything except your vault. Keep a copy off this phone."
          leading={
            <IconCircle
              icon={lastBackupAt ? 'checkCircle' : 'backup'}
              tint={lastBackupAt ? 'green' : 'blue'}
            />
          }
        />
        <SwitchRow
          title="Protect with a passphrase"
          subtitle="You will need it to restore"
          leading={<IconCircle icon="key" tint="violet" />}
          isOn={isProtected}
          onChange={setIsProtected}
        />
        <View style={styles.actions}>
          <Notice
            icon="medical"
            message={`The file holds medical data and contacts. ${
              isProtected
                ? 'Only someone with the passphrase can read it.'
                : 'Without a passphrase, anyone who has it can read it.'
            }`}
          />
          <FieldError message={plainExport.errorMessage} />
          <Button
            label="Save a backup"
            isBusy={plainExport.isSubmitting}
            onPress={isProtected ? () => setIsSheetOpen(true) : plainExport.submit}
          />
        </View>
      </CardList>
      {isSheetOpen && <NewPassphraseSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingVertical: spacing.lg },
});
