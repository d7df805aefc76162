// Prints the size of each exported phone bundle, and fails if one holds a module from dev/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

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
  process.stdout.write(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/\n`);
}
