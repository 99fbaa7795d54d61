import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { dependencies, main } from '@/functions/package.json';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';

export interface BuildOptions {
  /** Whether the functions are rebuilt when their source changes. */
  isWatching: boolean;
  /** Replaces `dev/functions/index.ts`. */
  functionsEntryPath?: string;
}

/** Bundles the functions entry as a package in `outputDirectory`. */
export async function buildFunctions(
  outputDirectory: string,
  {
    isWatching,
    functionsEntryPath = path.join(DEV_DIRECTORY, 'functions/index.ts'),
  }: BuildOptions,
): Promise<void> {
  const build = await context({
    entryPoints: [functionsEntryPath],
    outfile: path.join(outputDirectory, main),
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
    sourcemap: 'inline',
  });
  await build.rebuild();
  await copyFile(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(outputDirectory, 'package.json'),
  );
  await (isWatching ? build.watch() : build.dispose());
}
