import { useState } from 'react';

import { selectLanguageTag, selectToday } from '@/redux/selectors/recordSelectors';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import type { FileService } from '@/services/documents';
import { showErrorToast, showToast } from '@/services/toasts';
import type { CsvReadResult } from '@/validations/csv/csvResult';
import { exportSuppliesCsv } from '@/validations/csv/exportSuppliesCsv';
import { readSuppliesCsv } from '@/validations/csv/readSuppliesCsv';
import { checkFileSize } from '@/validations/csv/readTable';
import type { InputConventions } from '@/validations/supply';

import { useServices } from './useServices';
import { useStoreSelector } from './useStore';
import { useSubmission, type Submission } from './useSubmission';

const READ_FAILED_MESSAGE = 'That file could not be opened. Please try again, or choose another.';
const EXPORT_FAILED_MESSAGE = 'The file could not be saved. Try again, or choose another folder.';
const CLEANUP_FAILED_MESSAGE =
  'A temporary copy of the file is still on this phone. It is removed with your next import or export.';

interface OpenedFile {
  name: string;
  bytes: Uint8Array;
  answers: InputConventions;
  result: CsvReadResult;
}

interface SpreadsheetImport {
  file: OpenedFile | null;
  picking: Submission;
  /** True while the file is parsed again with an answer. */
  isApplyingAnswer: boolean;
  answerQuestion: (answer: InputConventions) => Promise<void>;
  closeFile: () => void;
}

/** Lets the busy state render before synchronous work blocks the JavaScript thread. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Does not reject: a failed cleanup must not fail the import or export that preceded it. */
function deleteCachedCopies(files: FileService): Promise<void> {
  return files.deleteCachedFiles().catch((error) => showErrorToast(error, CLEANUP_FAILED_MESSAGE));
}

export function useSpreadsheetImport(): SpreadsheetImport {
  const { files } = useServices();
  const languageTag = useStoreSelector(selectLanguageTag);
  const [file, setFile] = useState<OpenedFile | null>(null);
  const [isApplyingAnswer, setIsApplyingAnswer] = useState(false);

  const picking = useSubmission(async () => {
    setFile(null);
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      const sizeRefusal = checkFileSize(pickedFile.byteCount);
      const bytes = sizeRefusal ? new Uint8Array() : await pickedFile.readBytes();
      const result = sizeRefusal ?? readSuppliesCsv(bytes, { languageTag });
      setFile({ name: pickedFile.name, bytes, answers: {}, result });
    } finally {
      await deleteCachedCopies(files);
    }
  }, READ_FAILED_MESSAGE);

  async function answerQuestion(answer: InputConventions): Promise<void> {
    if (!file || isApplyingAnswer) return;
    setIsApplyingAnswer(true);
    await yieldToRenderer();
    const answers = { ...file.answers, ...answer };
    setFile({ ...file, answers, result: readSuppliesCsv(file.bytes, { languageTag, ...answers }) });
    setIsApplyingAnswer(false);
  }

  return { file, picking, isApplyingAnswer, answerQuestion, closeFile: () => setFile(null) };
}

export function useSpreadsheetExport(): Submission {
  const { files } = useServices();
  const supplies = useStoreSelector(selectSupplyItems);
  const languageTag = useStoreSelector(selectLanguageTag);
  const today = useStoreSelector(selectToday);

  return useSubmission(async () => {
    await yieldToRenderer();
    try {
      const result = await files.saveFile({
        name: `tideover-supplies-${today}.csv`,
        mimeType: 'text/csv',
        text: exportSuppliesCsv(supplies, languageTag),
      });
      if (result === 'saved') showToast('Saved');
    } finally {
      await deleteCachedCopies(files);
    }
  }, EXPORT_FAILED_MESSAGE);
}
