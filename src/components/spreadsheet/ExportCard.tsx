import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useSpreadsheetExport } from '@/hooks/useSpreadsheetFiles';
import { useStoreSelector } from '@/hooks/useStore';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';

import { FieldError } from '../form/FieldError';
import { Button } from '../ui/Button';
import { TransferCard } from './TransferCard';

export function ExportCard(): ReactElement {
  const { formatCount } = useFormatter();
  const rowCount = useStoreSelector(selectSupplyItems).length;
  const exporting = useSpreadsheetExport();

  return (
    <TransferCard
      icon="export"
      tint="blue"
      title="Export your supplies"
      message={
        rowCount > 0
          ? `${formatCount(rowCount, 'row')}, one for each batch. The file opens in Excel, Numbers and Google Sheets.`
          : 'You have no supplies yet. Save a blank sheet with the headings, fill it in on a computer, then import it.'
      }
    >
      <FieldError message={exporting.errorMessage} />
      <Button
        label={rowCount > 0 ? 'Export as CSV' : 'Save a blank sheet'}
        variant="outline"
        isBusy={exporting.isSubmitting}
        onPress={exporting.submit}
      />
    </TransferCard>
  );
}
