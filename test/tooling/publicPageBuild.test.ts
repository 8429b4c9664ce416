import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { getPublicPageBuildOptions } from '../../scripts/publicPageBuild';

const MAX_GZIPPED_SCRIPT_BYTES = 300_000;

describe('the public page bundle', () => {
  let result;

  beforeAll(async () => {
    result = await build({
      ...getPublicPageBuildOptions('dist/unused'),
      write: false,
      metafile: true,
    });
  });

  it('holds at most 300 KB of gzipped JavaScript', () => {
    const scripts = result.outputFiles.filter(({ path }) => path.endsWith('.js'));

    expect(scripts).toHaveLength(1);
    expect(gzipSync(scripts[0].contents).length).toBeLessThanOrEqual(MAX_GZIPPED_SCRIPT_BYTES);
  });

  it('includes neither Firebase nor React Native', () => {
    const inputs = Object.keys(result.metafile.inputs);

    expect(inputs.filter((input) => /node_modules\/(@?firebase|react-native)/.test(input))).toEqual(
      [],
    );
  });
});
