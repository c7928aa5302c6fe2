/** Lints the training scripts with Ruff's WebAssembly build, so that CI needs no Python. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Diagnostic, PositionEncoding, Workspace } from '@astral-sh/ruff-wasm-nodejs';

const DIRECTORY = 'scripts/species-model';
const SETTINGS = {
  'line-length': 100,
  'target-version': 'py311',
  lint: { select: ['ANN', 'B', 'E', 'F', 'I', 'PTH', 'UP'] },
};

const workspace = new Workspace(SETTINGS, PositionEncoding.Utf16);
for (const fileName of readdirSync(DIRECTORY).filter((name) => name.endsWith('.py'))) {
  const filePath = path.join(DIRECTORY, fileName);
  const diagnostics = workspace.check(readFileSync(filePath, 'utf8')) as Diagnostic[];
  for (const { start_location: start, code, message } of diagnostics) {
    console.error(`${filePath}:${start.row}:${start.column} ${code} ${message}`);
    process.exitCode = 1;
  }
}
