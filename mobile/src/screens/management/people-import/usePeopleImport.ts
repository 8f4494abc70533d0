import { LIMITS, type ImportResult } from '@frostcall/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { useImportPeopleMutation } from '../../../api/people';
import { toRequestError } from '../../../api/request-error';
import { useDevice } from '../../../device/device-context';
import { getErrorMessage } from '../../../i18n/error-message';

export const MAX_FILE_MEGABYTES = LIMITS.importFileBytes / (1024 * 1024);

export type ImportStep =
  | { name: 'choosing'; fileName?: string; errorMessage?: string }
  | { name: 'checking'; fileName: string }
  | { name: 'preview'; fileName: string; file: ArrayBuffer; result: ImportResult; error?: unknown }
  | { name: 'importing' | 'imported'; fileName: string; result: ImportResult };

interface PeopleImport {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  confirmImport: () => Promise<void>;
}

function getSizeMessage(): string {
  return t('people.import.fileTooLarge', { megabyteCount: MAX_FILE_MEGABYTES });
}

/** Picks a file, previews it with a dry run, then imports the same bytes. */
export function usePeopleImport(): PeopleImport {
  const { documentPicker } = useDevice();
  const [importPeople] = useImportPeopleMutation();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });

  async function previewFile(fileName: string, file: ArrayBuffer): Promise<ImportStep> {
    const { data: result, error } = await importPeople({ file, dryRun: true });
    if (result) return { name: 'preview', fileName, file, result };
    const isTooLarge = toRequestError(error).code === 'payload_too_large';
    return {
      name: 'choosing',
      fileName,
      errorMessage: isTooLarge ? getSizeMessage() : getErrorMessage(error),
    };
  }

  async function chooseFile(): Promise<void> {
    try {
      const pickedDocument = await documentPicker.pickSpreadsheet();
      if (!pickedDocument) return;
      const { name: fileName, byteCount } = pickedDocument;
      if (byteCount !== null && byteCount > LIMITS.importFileBytes) {
        return setStep({ name: 'choosing', fileName, errorMessage: getSizeMessage() });
      }
      setStep({ name: 'checking', fileName });
      setStep(await previewFile(fileName, await pickedDocument.readBytes()));
    } catch {
      setStep({ name: 'choosing', errorMessage: t('people.import.fileUnreadable') });
    }
  }

  async function confirmImport(): Promise<void> {
    if (step.name !== 'preview') return;
    setStep({ ...step, name: 'importing' });
    const { data: result, error } = await importPeople({ file: step.file, dryRun: false });
    setStep(result ? { name: 'imported', fileName: step.fileName, result } : { ...step, error });
  }

  return { step, chooseFile, confirmImport };
}
