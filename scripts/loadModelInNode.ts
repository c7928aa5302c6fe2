import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { loadLiteRtModel } from '../dev/photos/liteRtModel';
import type { RunModel } from '../src/lib/speciesModel';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nself.ModuleFactory = ModuleFactory;`;
  Reflect.apply(compileFunction(source, ['require', '__dirname']), undefined, [
    require,
    path.dirname(scriptPath),
  ]);
}

/** LiteRT.js loads its WebAssembly as in a web worker, so Node needs the worker's globals. */
export function loadModelInNode(): Promise<RunModel> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  return loadLiteRtModel(
    `${ROOT_DIRECTORY}/node_modules/@litertjs/core/wasm/`,
    readFileSync(`${ROOT_DIRECTORY}/assets/model/species.tflite`),
  );
}
