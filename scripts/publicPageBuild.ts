import path from 'node:path';

import type { BuildOptions, Plugin } from 'esbuild';

import { radii, spacing } from '@/theme/metrics';
import { darkColours, lightColours, lightGradients } from '@/theme/palette';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../public-page');

/** Formats `{ textMuted: '#5A6781' }` as `--text-muted: #5A6781;`. */
function formatProperties(tokens: Record<string, string | number>, prefix = ''): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const property = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}${property}: ${typeof value === 'number' ? `${value}px` : value};`;
    })
    .join('\n');
}

const THEME_STYLE_SHEET = `
  :root {
    ${formatProperties(lightColours)}
    ${formatProperties(spacing, 'space-')}
    ${formatProperties(radii, 'radius-')}
    --scoreboard: linear-gradient(135deg, ${lightGradients.scoreboard.join(', ')});
  }
  @media (prefers-color-scheme: dark) {
    :root { ${formatProperties(darkColours)} }
  }`;

/** Serves the app's theme tokens as CSS custom properties to `@import 'app-theme'`. */
const themePlugin: Plugin = {
  name: 'app-theme',
  setup(build) {
    build.onResolve({ filter: /^app-theme$/ }, ({ path }) => ({ path, namespace: 'app-theme' }));
    build.onLoad({ filter: /./, namespace: 'app-theme' }, () => ({
      contents: THEME_STYLE_SHEET,
      loader: 'css',
    }));
  },
};

/** Builds the page that Hosting serves at /m/<slug> into `<hostingDirectory>/public-page`. */
export function getPublicPageBuildOptions(hostingDirectory: string) {
  return {
    entryPoints: ['index.html', '../assets/favicon.png', 'main.tsx', 'styles/page.css'].map(
      (file) => path.join(SOURCE_DIRECTORY, file),
    ),
    outdir: path.join(hostingDirectory, 'public-page'),
    entryNames: '[name]',
    // Hosting caches /assets as immutable.
    assetNames: '../assets/public-page/[name]-[hash]',
    loader: { '.html': 'copy', '.png': 'copy', '.woff': 'file', '.woff2': 'file' },
    bundle: true,
    minify: true,
    jsx: 'automatic',
    target: ['chrome100', 'firefox100', 'safari15'],
    plugins: [themePlugin],
  } satisfies BuildOptions;
}
