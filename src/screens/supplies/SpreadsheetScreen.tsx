import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ExportCard } from '@/components/spreadsheet/ExportCard';
import { ImportPreview } from '@/components/spreadsheet/ImportPreview';
import { ImportQuestion } from '@/components/spreadsheet/ImportQuestion';
import { SampleTable } from '@/components/spreadsheet/SampleTable';
import { TransferCard } from '@/components/spreadsheet/TransferCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSpreadsheetImport } from '@/hooks/useSpreadsheetFiles';

export function SpreadsheetScreen(): ReactElement {
  const { file, picking, isApplyingAnswer, answerQuestion, closeFile } = useSpreadsheetImport();

  if (file?.result.kind === 'question') {
    return (
      <ImportQuestion
        key={file.result.option}
        question={file.result}
        isBusy={isApplyingAnswer}
        onAnswer={answerQuestion}
        onCancel={closeFile}
      />
    );
  }
  if (file?.result.kind === 'preview') {
    return <ImportPreview fileName={file.name} preview={file.result} onClose={closeFile} />;
  }

  return (
    <DetailScreen title="Spreadsheets">
      <TransferCard
        icon="import"
        tint="teal"
        title="Import a list"
        message="Each row needs a name and a quantity. You see everything before it is added."
      >
        {file ? (
          <View accessible role="alert" aria-live="polite">
            <Notice
              icon="info"
              tint="amber"
              title={`${file.name} was not imported`}
              message={file.result.message}
            />
          </View>
        ) : (
          <SampleTable />
        )}
        <FieldError message={picking.errorMessage} />
        <Button
          label={picking.isSubmitting ? 'Reading the file' : 'Choose a CSV file'}
          isBusy={picking.isSubmitting}
          onPress={picking.submit}
        />
      </TransferCard>
      <ExportCard />
    </DetailScreen>
  );
}
