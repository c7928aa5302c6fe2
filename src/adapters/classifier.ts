import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { decode } from 'jpeg-js';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { resizeImage } from './resizeImage';
import { createSerialQueue } from '../lib/serialQueue';
import { MODEL_INPUT_SIZE_PX, normalizePixels, selectSuggestions } from '../lib/speciesModel';
import type { SpeciesClassifier } from '../services/photos';

async function loadModel(): Promise<TfliteModel> {
  // An Android release build cannot load the result of `require` directly.
  const asset = await Asset.fromModule(
    require('../../assets/model/species.tflite') as number,
  ).downloadAsync();
  return loadTensorflowModel({ url: asset.localUri ?? asset.uri }, []);
}

async function readPixels(photoUri: string): Promise<Uint8Array> {
  const size = { width: MODEL_INPUT_SIZE_PX, height: MODEL_INPUT_SIZE_PX };
  const file = new File(await resizeImage(photoUri, () => size, 0.95));
  try {
    return decode(await file.bytes(), { useTArray: true }).data;
  } finally {
    file.delete();
  }
}

export function createClassifier(): SpeciesClassifier {
  // The interpreter has one set of buffers, so runs must not overlap.
  const enqueueTask = createSerialQueue();
  let model: TfliteModel | undefined;
  return {
    suggest: (photoUri) =>
      enqueueTask(async () => {
        model ??= await loadModel();
        const [scores] = await model.run([normalizePixels(await readPixels(photoUri)).buffer]);
        return scores ? selectSuggestions(new Float32Array(scores)) : [];
      }),
  };
}
