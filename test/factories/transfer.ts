import { strToU8 } from 'fflate';

import { createBackup } from '../../src/workflows/backup/createBackup';
import { restoreBackup } from '../../src/workflows/backup/restoreBackup';
import { exportRecords } from '../../src/workflows/export/exportRecords';
import { importGpx } from '../../src/workflows/import/importGpx';
import { flushPromises } from '../launchRuntime';

export async function ignoreProgress() {}

export function readSharedText(runtime) {
  return Buffer.from(runtime.services.sharing.lastSharedFile.bytes).toString();
}

export async function exportText(runtime, dataSet, format, selection = {}) {
  await exportRecords(runtime, { dataSet, isDemo: false, ...selection }, format, ignoreProgress);
  return readSharedText(runtime);
}

export function importText(runtime, text, mode = 'commit', reportProgress = ignoreProgress) {
  const bytes = typeof text === 'string' ? strToU8(text) : text;
  return importGpx(runtime, runtime.services.files.addTemporaryFile(bytes), mode, reportProgress);
}

export async function createBackupBytes(runtime) {
  await createBackup(runtime, ignoreProgress);
  return runtime.services.sharing.lastSharedFile.bytes;
}

export async function restoreBytes(runtime, bytes, mode = 'commit') {
  const { files } = runtime.services;
  const uri = files.addTemporaryFile(bytes);
  try {
    return await restoreBackup(runtime, uri, mode, ignoreProgress);
  } finally {
    files.deleteTemporaryFile(uri);
    await flushPromises();
  }
}
