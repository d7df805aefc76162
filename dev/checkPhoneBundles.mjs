// Fails if an exported phone bundle holds a module from dev/ or exceeds its size budget.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_000_000;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);

  assert(sources.includes('/src/App.tsx'), `${bundlePath}.map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  assert(
    size <= MAX_BUNDLE_BYTES,
    `${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  process.stdout.write(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/\n`);
}
