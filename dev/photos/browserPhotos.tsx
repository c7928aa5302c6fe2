import { Asset } from 'expo-asset';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';

import { fitImageSize, type ImageSize } from '../../src/lib/imageSize';
import {
  MODEL_INPUT_SIZE_PX,
  normalizePixels,
  type RunModel,
  selectSuggestions,
} from '../../src/lib/speciesModel';
import type { CameraViewProps, PhotoService, SpeciesClassifier } from '../../src/services/photos';
import type { FakeFiles } from '../../test/fakes/fakeFiles';
import { chooseFile } from '../browserFiles';
import { loadLiteRtModel } from './liteRtModel';

async function drawImage(
  uri: string,
  getSize: (sourceSize: ImageSize) => ImageSize,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = getSize(bitmap);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}

export function createBrowserPhotos(
  files: FakeFiles,
): Pick<PhotoService, 'CameraView' | 'pickPhoto' | 'resizePhoto'> {
  function CameraView({ ref, onReady }: CameraViewProps): ReactElement {
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        (await chooseFile(files, 'image/*')) ?? Promise.reject(new Error('No file was chosen')),
    }));
    return <p className="viewfinder">The shutter opens the file chooser in the preview.</p>;
  }

  return {
    CameraView,
    pickPhoto: () => chooseFile(files, 'image/*'),
    async resizePhoto(uri, maxSidePx) {
      const { canvas } = await drawImage(uri, (size) => fitImageSize(size, maxSidePx));
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      return files.addTemporaryFile(new Uint8Array(await blob.arrayBuffer()));
    },
  };
}

export function createBrowserClassifier(): SpeciesClassifier {
  let model: Promise<RunModel> | undefined;
  return {
    async suggest(photoUri) {
      model ??= loadLiteRtModel(
        '/',
        Asset.fromModule(require('../../assets/model/species.tflite') as number).uri,
      );
      const runModel = await model;
      const side = MODEL_INPUT_SIZE_PX;
      const context = await drawImage(photoUri, () => ({ width: side, height: side }));
      return selectSuggestions(
        await runModel(normalizePixels(context.getImageData(0, 0, side, side).data)),
      );
    },
  };
}
