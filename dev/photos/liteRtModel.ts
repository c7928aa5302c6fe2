import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { MODEL_INPUT_SIZE_PX, type RunModel } from '../../src/lib/speciesModel';

const INPUT_SHAPE = [1, MODEL_INPUT_SIZE_PX, MODEL_INPUT_SIZE_PX, 3];

/** Loads the phone's model file into LiteRT.js, for the preview and the evaluation. */
export async function loadLiteRtModel(
  wasmDirectory: string,
  modelFile: string | Uint8Array,
): Promise<RunModel> {
  // Emscripten would print LiteRT's informational log as errors.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  await loadLiteRt(wasmDirectory);
  const model = await loadAndCompile(modelFile, { accelerator: 'wasm' });
  return async (input) => {
    const inputTensor = new Tensor(input, INPUT_SHAPE);
    const outputTensors = await model.run(inputTensor);
    const scores = Float32Array.from(outputTensors[0]?.toTypedArray() ?? []);
    for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
    return scores;
  };
}
