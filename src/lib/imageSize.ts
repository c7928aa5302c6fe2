export interface ImageSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio and never enlarges. */
export function fitImageSize({ width, height }: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
