import { t } from '../../i18n/translate';
import { DIRECTORIES, type FileService } from '../../services/files';
import type { Services } from '../../services/services';
import { type FailureStore, runWithBanner } from '../errors/failureStore';

const PHOTO_SIDE_PX = 1600;
const THUMBNAIL_SIDE_PX = 320;

export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '.thumb.jpg');
}

function deletePhotoFiles(files: FileService, photoPath: string): void {
  files.deletePath(photoPath);
  files.deletePath(getThumbnailPath(photoPath));
}

/** Stores a resized copy without EXIF data and a thumbnail, and returns the photo's path. */
export async function storePhoto(
  { files, photos, system }: Services,
  sourceUri: string,
): Promise<string> {
  const photoPath = `${DIRECTORIES.photos}/${system.createUuid()}.jpg`;
  try {
    await files.moveFile(await photos.resizePhoto(sourceUri, PHOTO_SIDE_PX), photoPath);
    await files.moveFile(
      await photos.resizePhoto(files.getUri(photoPath), THUMBNAIL_SIDE_PX),
      getThumbnailPath(photoPath),
    );
    // Deleted last, so that Retry still has the source.
    files.deleteTemporaryFile(sourceUri);
  } catch (error) {
    deletePhotoFiles(files, photoPath);
    throw error;
  }
  return photoPath;
}

/** Has its own Retry, because the records that named `photoPaths` no longer exist. */
export async function deletePhotos(
  files: FileService,
  failures: FailureStore,
  photoPaths: string[],
): Promise<void> {
  if (photoPaths.length === 0) return;
  await runWithBanner(failures, t('catches.photo.deleteFailed'), async () => {
    for (const photoPath of photoPaths) deletePhotoFiles(files, photoPath);
  });
}
