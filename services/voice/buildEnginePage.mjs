// Bundles engine/main.ts into the HTML page that the WebView loads.
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const outputDirectory = new URL('dist/', import.meta.url);

const { outputFiles } = buildSync({
  entryPoints: [fileURLToPath(new URL('engine/main.ts', import.meta.url))],
  bundle: true,
  minify: true,
  target: ['safari16', 'chrome100'],
  write: false,
});
const html = `<!doctype html><meta charset="utf-8"><body><script>${outputFiles[0].text}</script></body>`;

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  new URL('enginePage.json', outputDirectory),
  JSON.stringify({ html }),
);
