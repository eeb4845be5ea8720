// Checks the production bundles that `npm run export` wrote to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const MAX_BYTECODE_BYTES = 3_000_000;
/** Four weights of Inter, and Ionicons. */
const EXPECTED_FONT_COUNT = 5;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function checkBundle(platform: string, { bundle, assets }: PlatformExport): void {
  const bundlePath = `dist/${bundle}`;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert(sources.includes('/index.tsx'), `The ${platform} source map does not list /index.tsx.`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle has ${developmentSources.join(', ')}.`,
  );

  const fontCount = new Set(assets.filter(({ ext }) => ext === 'ttf').map(({ path }) => path)).size;
  assert.equal(
    fontCount,
    EXPECTED_FONT_COUNT,
    `The ${platform} bundle has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}.`,
  );

  const byteCount = statSync(bundlePath).size;
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `${bundlePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
  );

  console.log(`${bundlePath}: ${byteCount} bytes, ${fontCount} fonts, no development code`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformExport> }>(
  'dist/metadata.json',
);
checkBundle('ios', fileMetadata.ios);
checkBundle('android', fileMetadata.android);
