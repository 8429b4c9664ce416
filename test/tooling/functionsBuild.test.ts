import { isBuiltin } from 'node:module';

import { build } from 'esbuild';

import functionsPackage from '../../functions/package.json';
import rootPackage from '../../package.json';
import { assertProductionSources } from '../../scripts/bundleCheck';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuild';

async function getBundleInputs(entryPoint: string) {
  const options = getFunctionsBuildOptions(entryPoint, 'functions');
  return (await build({ ...options, write: false, metafile: true })).metafile.inputs;
}

test('functions/package.json lists every package that the bundle imports', async () => {
  const packageNames = Object.values(await getBundleInputs('functions/src/index.ts'))
    .flatMap((input) => input.imports)
    .filter(({ external, path }) => external && !isBuiltin(path) && !/^(\.|@\/)/.test(path))
    .map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)![0]);

  expect(packageNames).toContain('firebase-functions');
  expect(packageNames.filter((name) => !(name in functionsPackage.dependencies))).toEqual([]);
});

test('functions/package.json pins the versions that the tests run against', () => {
  expect({ ...rootPackage.dependencies, ...rootPackage.devDependencies }).toMatchObject(
    functionsPackage.dependencies,
  );
});

test('the bundle check rejects a bundle of the development entry point', async () => {
  const sources = Object.keys(await getBundleInputs('dev/functions.ts'));

  expect(() => assertProductionSources('dev/functions.ts', sources)).toThrow(
    'dev/fakePurchaseVerifier.ts',
  );
});
