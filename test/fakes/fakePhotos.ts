import { useEffect, useImperativeHandle } from 'react';

import type { FakeFiles } from './fakeFiles';
import type { CameraViewProps, PhotoService, SpeciesClassifier } from '../../src/services/photos';

export interface FakePhotos extends PhotoService {
  isCameraGranted: boolean;
}

/** Each "photo" is a short text that says where it came from. */
export function createFakePhotos(files: FakeFiles): FakePhotos {
  async function createPhoto(description: string): Promise<string> {
    return files.addTemporaryFile(new TextEncoder().encode(description));
  }

  function CameraView({ ref, onReady }: CameraViewProps): null {
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({ takePhoto: () => createPhoto('camera original') }));
    return null;
  }

  const fake: FakePhotos = {
    CameraView,
    isCameraGranted: true,
    hasCameraPermission: async () => fake.isCameraGranted,
    requestCameraPermission: async () => fake.isCameraGranted,
    pickPhoto: () => createPhoto('library original'),
    takePendingPick: async () => null,
    resizePhoto: (_uri, maxSidePx) => createPhoto(`resized to ${maxSidePx}`),
  };
  return fake;
}

export function createFixedClassifier(): SpeciesClassifier {
  return {
    suggest: async () => [
      { label: 'striped-bass', confidence: 0.6 },
      { label: 'red-drum', confidence: 0.2 },
    ],
  };
}
