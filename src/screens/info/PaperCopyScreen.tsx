import { useState, type ReactElement } from 'react';

import { FieldError } from '@/components/form/FieldError';
import { SwitchRow } from '@/components/form/SwitchRow';
import { PaperCopyContents } from '@/components/info/PaperCopyContents';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { buildPaperCopyHtml } from '@/domain/paperCopy/buildPaperCopyHtml';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { selectHouseholdInfo } from '@/redux/selectors/infoSelectors';
import { selectToday } from '@/redux/selectors/recordSelectors';

export function PaperCopyScreen(): ReactElement {
  const { printing } = useServices();
  const formatter = useFormatter();
  const info = useStoreSelector(selectHouseholdInfo);
  const today = useStoreSelector(selectToday);
  const [hasMedicalCards, setHasMedicalCards] = useState(false);
  const [hasWalletCards, setHasWalletCards] = useState(true);

  const printJob = useSubmission(
    () =>
      printing.printHtml(
        buildPaperCopyHtml(info, { hasMedicalCards, hasWalletCards, today }, formatter),
      ),
    'Printing could not be started. Please try again.',
  );

  return (
    <DetailScreen
      title="Paper copy"
      footer={
        <>
          <FieldError message={printJob.errorMessage} />
          <Button
            label="Print or save as PDF"
            icon="print"
            isBusy={printJob.isSubmitting}
            onPress={printJob.submit}
          />
        </>
      }
    >
      <Notice
        icon="batteryEmpty"
        title="Paper needs no battery"
        message="Keep a copy in each go-bag and one by the door. Vault notes are never printed."
      />
      <SectionHeading title="On the sheet" />
      <PaperCopyContents info={info} />
      <SectionHeading title="Also include" />
      <CardList>
        <SwitchRow
          title="Wallet cards"
          subtitle="To cut out and carry"
          leading={<IconCircle icon="contactCard" tint="violet" />}
          isOn={hasWalletCards}
          onChange={setHasWalletCards}
        />
        {info.medicalCards.length > 0 && (
          <SwitchRow
            title="Medical cards"
            subtitle="Visible to anyone who finds it"
            leading={<IconCircle icon="medical" tint="green" />}
            isOn={hasMedicalCards}
            onChange={setHasMedicalCards}
          />
        )}
      </CardList>
    </DetailScreen>
  );
}
