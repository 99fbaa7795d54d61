import path from 'node:path';
import { getPortOffset } from '@/dev/ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Returns the directory for the generated files and logs of the stack at `PORT_OFFSET`. */
export function getOutputDirectory(): string {
  return path.join(ROOT_DIRECTORY, 'build', `stack-${getPortOffset()}`);
}
