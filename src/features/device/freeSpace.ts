import { formatFileSize } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import type { FileService } from '../../services/files';
import { ExplainedError } from '../errors/describeError';

export function assertFreeSpace(files: FileService, requiredBytes: number): void {
  const freeBytes = files.getFreeBytes();
  if (freeBytes === null || freeBytes >= requiredBytes) return;
  throw new ExplainedError(
    `requiredBytes is ${requiredBytes}, but freeBytes is ${freeBytes}`,
    t('errors.notEnoughSpace', {
      required: formatFileSize(requiredBytes),
      free: formatFileSize(freeBytes),
    }),
  );
}
