import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { normalizePixels, selectSuggestions } from './speciesModel';
import labels from '../../assets/model/labels.json';

function selectLabels(confidences) {
  return selectSuggestions(labels.map((label) => confidences[label] ?? 0)).map(
    ({ label }) => label,
  );
}

it.each([
  [{ tuna: 0.3, cobia: 0.25, shark: 0.22, snook: 0.2 }, ['tuna', 'cobia', 'shark']],
  [{ tuna: 0.15, cobia: 0.149 }, ['tuna']],
  [{ tuna: 0.5, 'not-a-fish': 0.15 }, []],
  [{ 'other-fish': 0.5, tuna: 0.4 }, []],
  [{ tuna: 0.5, 'other-fish': 0.4 }, ['tuna']],
])('suggests from the scores %j the labels %j', (confidences, expectedLabels) => {
  expect(selectLabels(confidences)).toEqual(expectedLabels);
});

it('drops the alpha channel and scales to ±1', () => {
  const rgba = new Uint8Array(224 * 224 * 4);
  rgba.set([255, 0, 255, 7, 0, 255, 0, 7]);

  expect([...normalizePixels(rgba).slice(0, 6)]).toEqual([1, -1, 1, -1, 1, -1]);
});

it('rejects pixels of the wrong size', () => {
  expect(() => normalizePixels(new Uint8Array(16))).toThrow(RangeError);
});

it('gets no suggestion from the real bundled model for the app icon', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'wakeline-'));
  mkdirSync(path.join(directory, 'not-a-fish'));
  copyFileSync('assets/icons/icon.png', path.join(directory, 'not-a-fish/icon.png'));

  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/evaluateModel.ts', directory],
    { encoding: 'utf8', stdio: 'pipe' },
  );
  rmSync(directory, { recursive: true });

  expect(output).toContain('not-a-fish: top-1 1 of 1');
  expect(JSON.parse(output.trim().split('\n').at(-1))).toMatchObject({
    imageCount: 1,
    falseSuggestionRate: 0,
  });
});
