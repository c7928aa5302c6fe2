import labels from '../../assets/model/labels.json';

// The phone, the preview and the evaluation all normalise and rank with this module.

export const MODEL_INPUT_SIZE_PX = 224;
const MIN_CONFIDENCE = 0.15;
const MAX_SUGGESTION_COUNT = 3;
const NO_FISH_LABEL = 'not-a-fish';
const OTHER_FISH_LABEL = 'other-fish';

export const SPECIES_LABELS = labels.filter(
  (label) => label !== NO_FISH_LABEL && label !== OTHER_FISH_LABEL,
);

export interface Suggestion {
  label: string;
  confidence: number;
}

/** Runs assets/model/species.tflite, and returns one score for each entry of labels.json. */
export type RunModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array>;

/** Converts the RGBA pixels of a photo, stretched to the input size, to RGB from −1 to 1. */
export function normalizePixels(rgba: ArrayLike<number>): Float32Array<ArrayBuffer> {
  const pixelCount = MODEL_INPUT_SIZE_PX ** 2;
  // The phone's runtime returns its previous result for an input of the wrong length.
  if (rgba.length !== pixelCount * 4) {
    throw new RangeError(`rgba must have ${pixelCount * 4} values, received ${rgba.length}`);
  }
  const input = new Float32Array(pixelCount * 3);
  for (let index = 0; index < input.length; index += 1) {
    input[index] = (rgba[index + Math.floor(index / 3)] ?? 0) / 127.5 - 1;
  }
  return input;
}

/** Returns every label, most confident first. */
export function rankLabels(scores: ArrayLike<number>): Suggestion[] {
  return labels
    .map((label, index) => ({ label, confidence: scores[index] ?? 0 }))
    .sort((a, b) => b.confidence - a.confidence);
}

/** Returns nothing when the photo may show no fish, or most likely shows an unlisted one. */
export function selectSuggestions(scores: ArrayLike<number>): Suggestion[] {
  const candidates = rankLabels(scores).filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  if (candidates.some(({ label }) => label === NO_FISH_LABEL)) return [];
  if (candidates[0]?.label === OTHER_FISH_LABEL) return [];
  return candidates
    .filter(({ label }) => label !== OTHER_FISH_LABEL)
    .slice(0, MAX_SUGGESTION_COUNT);
}
