/** Evaluates the bundled species model on a directory that has one subdirectory for each label. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { loadModelInNode } from './loadModelInNode';
import {
  MODEL_INPUT_SIZE_PX,
  normalizePixels,
  rankLabels,
  selectSuggestions,
  SPECIES_LABELS,
} from '../src/lib/speciesModel';

const PHOTO_FILE_NAME = /\.(jpe?g|png|webp|gif)$/i;

interface PhotoResult {
  label: string;
  /** The position of `label` among all labels, from 0. */
  rank: number;
  suggestedLabels: string[];
}

function readPixels(photoPath: string): Promise<Buffer> {
  return sharp(photoPath, { failOn: 'none' })
    .rotate()
    .resize(MODEL_INPUT_SIZE_PX, MODEL_INPUT_SIZE_PX, { fit: 'fill' })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
}

function getFraction(
  results: PhotoResult[],
  isCounted: (result: PhotoResult) => boolean,
): number | null {
  return results.length === 0
    ? null
    : Number((results.filter(isCounted).length / results.length).toFixed(4));
}

async function evaluateModel(directory: string | undefined): Promise<void> {
  if (directory === undefined) throw new Error('Usage: npm run model:evaluate -- DIRECTORY');
  const runModel = await loadModelInNode();
  const results: PhotoResult[] = [];
  for (const { name: label } of readdirSync(directory, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  )) {
    for (const fileName of readdirSync(path.join(directory, label)).filter((name) =>
      PHOTO_FILE_NAME.test(name),
    )) {
      const scores = await runModel(
        normalizePixels(await readPixels(path.join(directory, label, fileName))),
      );
      results.push({
        label,
        rank: rankLabels(scores).findIndex((entry) => entry.label === label),
        suggestedLabels: selectSuggestions(scores).map((suggestion) => suggestion.label),
      });
    }
    const labelResults = results.filter((result) => result.label === label);
    console.log(
      `${label}: top-1 ${getFraction(labelResults, ({ rank }) => rank === 0)} of ${labelResults.length}`,
    );
  }

  function getSuggestionRate(label: string): number | null {
    return getFraction(
      results.filter((result) => result.label === label),
      ({ suggestedLabels }) => suggestedLabels.length > 0,
    );
  }

  const fishResults = results.filter(({ label }) => SPECIES_LABELS.includes(label));
  console.log(
    JSON.stringify({
      imageCount: results.length,
      top1Accuracy: getFraction(fishResults, ({ rank }) => rank === 0),
      top3Accuracy: getFraction(fishResults, ({ rank }) => rank < 3),
      falseSuggestionRate: getSuggestionRate('not-a-fish'),
      chipAccuracy: getFraction(fishResults, ({ label, suggestedLabels }) =>
        suggestedLabels.includes(label),
      ),
      unlistedFishSuggestionRate: getSuggestionRate('other-fish'),
    }),
  );
}

void evaluateModel(process.argv[2]);
