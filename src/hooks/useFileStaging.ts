import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../components/Overlay/OverlayContext';
import { getErrorCode } from '../domain/errors';
import { MAX_FILE_BYTES } from '../domain/limits';
import { useFormatters } from '../i18n/useFormatters';
import type { ExternalFile, PickOptions } from '../services/FilePicker';
import { logFailure } from '../services/logFailure';
import type { Services } from '../services/Services';
import { useServices } from '../services/ServicesContext';

const ERROR_CODES = [
  'unsupportedFileType',
  'fileTooLarge',
  'diskFull',
] as const;

/** Adds to the number of staging operations that a screen waits for. */
export const StagingCountContext = createContext<
  ((increment: number) => void) | null
>(null);

/**
 * Brings picked or dropped items into the library through `stageItem`, and
 * passes each result to `onStage`. A failed item is reported and left out.
 */
export function useFileStaging<Result>(
  stageItem: (services: Services, file: ExternalFile) => Promise<Result>,
  options: PickOptions,
  onStage?: (result: Result) => void,
) {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useOverlay();
  const { formatFileSize } = useFormatters();
  const addToStagingCount = useContext(StagingCountContext);

  function describeFailure(error: unknown): string {
    const errorCode = getErrorCode(error);
    logFailure(services.logger, 'stageFile', error);
    const knownCode = ERROR_CODES.find(code => code === errorCode);
    return t(`files.errors.${knownCode ?? 'unknown'}`, {
      limit: formatFileSize(MAX_FILE_BYTES),
    });
  }

  async function addFiles(files: ExternalFile[]) {
    if (files.length > 1 && !options.allowsMultiple) {
      showToast({ message: t('files.errors.singleFileOnly'), tone: 'danger' });
      return;
    }
    const failures: string[] = [];
    addToStagingCount?.(1);
    for (const file of files) {
      await stageItem(services, file).then(onStage, error =>
        failures.push(describeFailure(error)),
      );
    }
    addToStagingCount?.(-1);

    const [reason] = failures;
    if (reason) {
      const count = failures.length;
      showToast({
        message:
          files.length > 1
            ? t('files.errors.skipped', { count, reason })
            : reason,
        tone: 'danger',
      });
    }
  }

  function pickFiles() {
    return services.filePicker
      .pickFiles(options)
      .then(addFiles, error =>
        showToast({ message: describeFailure(error), tone: 'danger' }),
      );
  }

  return { addFiles, pickFiles };
}
