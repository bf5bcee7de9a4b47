import { useState, type ReactElement } from 'react';

import { DigestApprovalSheet } from '@/components/digest/DigestApprovalSheet';
import { DigestEditorSheet } from '@/components/digest/DigestEditorSheet';
import { DigestPreview } from '@/components/digest/DigestPreview';
import { DigestScheduleRow } from '@/components/digest/DigestScheduleRow';
import { DigestStatus } from '@/components/digest/DigestStatus';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectDigestBody, selectDigestSettings } from '@/redux/selectors/digestSelectors';
import { disableDigest } from '@/redux/thunks/digestThunks';

export function DigestSettingsScreen(): ReactElement {
  const runThunk = useThunkRunner();
  const isSetUp = useServices().digestSender !== null;
  const { permission, requestPermission } = useNotificationPermission();
  const { enabled, email } = useStoreSelector(selectDigestSettings);
  const body = useStoreSelector(selectDigestBody);
  const [openSheet, setOpenSheet] = useState<'editor' | 'test' | null>(null);
  const isActive = enabled && isSetUp;

  const openEditor = (): void => setOpenSheet('editor');
  const closeSheet = (): void => setOpenSheet(null);

  function toggleDigest(isOn: boolean): void {
    if (isOn) openEditor();
    else runThunk(disableDigest(), 'Weekly digest is off');
  }

  return (
    <DetailScreen
      title="Weekly digest"
      footer={
        isActive && <Button label="Send a test" icon="send" onPress={() => setOpenSheet('test')} />
      }
    >
      {!isSetUp && (
        <Notice
          icon="mail"
          tint="neutral"
          title="Email is not set up"
          message="This version of Tideover cannot send email. Everything else works as usual."
        />
      )}
      {(isSetUp || enabled) && (
        <CardList>
          <ReminderSwitch kind="digest" isOn={enabled} onChange={toggleDigest} />
          {isActive && (
            <ListRow
              title="Send to"
              subtitle={email ?? undefined}
              leading={<IconCircle icon="person" tint="teal" />}
              hasChevron
              onPress={openEditor}
            />
          )}
          {isActive && <DigestScheduleRow onPress={openEditor} />}
        </CardList>
      )}

      {isActive && (
        <>
          <PermissionNotice permission={permission} isNeeded onRequest={requestPermission} />
          <SectionHeading title="Status" />
          <DigestStatus />
        </>
      )}

      <SectionHeading title="Preview" />
      <DigestPreview body={body} />
      <Notice
        icon="shield"
        message="The email never includes names, contacts, medical details, routes or vault notes."
      />

      {openSheet === 'editor' && (
        <DigestEditorSheet onEnabled={requestPermission} onClose={closeSheet} />
      )}
      {openSheet === 'test' && (
        <DigestApprovalSheet title="Send a test" cancelLabel="Cancel" onClose={closeSheet} />
      )}
    </DetailScreen>
  );
}
