// Checks the size and the modules of each exported phone bundle.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_000_000;
// The task is imported only for its side effect, which tree shaking must keep.
const REQUIRED_SOURCES = ['/src/App.tsx', '/src/lib/services/native/backgroundLocationTask.ts'];

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);

  assert(size <= MAX_BUNDLE_BYTES, `${bundlePath} has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  for (const source of REQUIRED_SOURCES) {
    assert(sources.includes(source), `${bundlePath}.map does not list ${source}`);
  }
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  process.stdout.write(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/\n`);
}
