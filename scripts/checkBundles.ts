/** Fails when the source map of an exported phone bundle lists preview or test code. */
import { readdirSync, readFileSync } from 'node:fs';

import { z } from 'zod';

const FORBIDDEN_SOURCE =
  /^\/?(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$|node_modules\/(maplibre-gl|sql\.js|react-native-web)\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readBundleSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  if (!sources.includes('/src/shell/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/shell/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from the preview or the tests`);
}
