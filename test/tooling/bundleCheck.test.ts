import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertProductionSources, readMappedSources } from '../../scripts/bundleCheck';

test('accepts dev and test directories inside packages', () => {
  const sources = ['index.ts', 'src/App.tsx', 'node_modules/package/dev/test/index.js'];

  expect(() => assertProductionSources('index.ts', sources)).not.toThrow();
});

test.each(['dev/fakeBilling.ts', 'test/support/factories.ts', 'benchmark/run.ts'])(
  'rejects and names %s',
  (source) => {
    expect(() => assertProductionSources('index.ts', ['index.ts', source])).toThrow(source);
  },
);

test('rejects sources that lack the entry point', () => {
  expect(() => assertProductionSources('index.ts', [])).toThrow('entry point');
});

test("reads root-relative sources from Metro's nested source maps", () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'evensides-'));
  mkdirSync(path.join(directory, 'web'));
  const sourceMap = { sources: ['/index.ts', '/dev/fakeBilling.ts'] };
  writeFileSync(path.join(directory, 'web/index.js.map'), JSON.stringify(sourceMap));

  const sources = readMappedSources(directory);
  rmSync(directory, { recursive: true });

  expect(sources).toEqual(['index.ts', 'dev/fakeBilling.ts']);
});
