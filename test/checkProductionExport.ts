import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runProcess, runScript } from '@/dev/server/lifecycle';
import { ROOT_DIRECTORY } from '@/dev/server/paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/export');
const PLATFORMS = ['ios', 'android'];
/** Source map paths start at the project root. */
const APP_SOURCE = '/app/App.tsx';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

async function readSourcePaths(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(
    OUTPUT_DIRECTORY,
    '_expo/static/js',
    platform,
  );
  const sourcePaths = [];
  for (const fileName of await readdir(bundleDirectory)) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMap = await readFile(
      path.join(bundleDirectory, fileName),
      'utf8',
    );
    sourcePaths.push(...JSON.parse(sourceMap).sources);
  }
  return sourcePaths;
}

runScript(async () => {
  await runProcess('expo', [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    // The Hermes compiler has no Linux Arm binary, and the check needs only the source maps.
    '--no-bytecode',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ]);
  for (const platform of PLATFORMS) {
    const sourcePaths = await readSourcePaths(platform);
    // Without this, a change of the path format would let every bundle pass.
    if (!sourcePaths.includes(APP_SOURCE)) {
      throw new Error(
        `The ${platform} source map does not list ${APP_SOURCE}.`,
      );
    }
    const toolingPaths = sourcePaths.filter((sourcePath) =>
      TOOLING_SOURCE_PATTERN.test(sourcePath),
    );
    if (toolingPaths.length > 0) {
      throw new Error(
        `The ${platform} bundle contains ${toolingPaths.join(', ')}.`,
      );
    }
    console.log(
      `${platform}: ${sourcePaths.length} modules, none from dev/, test/ or bench/.`,
    );
  }
});
