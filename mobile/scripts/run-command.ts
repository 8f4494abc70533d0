import { execFile } from 'node:child_process';
import { dirname, resolve } from 'node:path';
import { promisify } from 'node:util';

export const appDirectory = resolve(__dirname, '..');
export const outputDirectory = resolve(appDirectory, 'dist');

export function resolvePackageDirectory(packageName: string): string {
  return dirname(require.resolve(`${packageName}/package.json`));
}

/** Runs a program in the app's directory and returns its standard output. */
export async function runCommand([program = '', ...commandArguments]: string[]): Promise<string> {
  const options = { cwd: appDirectory, maxBuffer: 64 * 1024 * 1024 };
  return (await promisify(execFile)(program, commandArguments, options)).stdout;
}

export function runReactNativeScript(
  scriptPath: string,
  scriptArguments: string[],
): Promise<string> {
  return runCommand([
    process.execPath,
    resolve(resolvePackageDirectory('react-native'), scriptPath),
    ...scriptArguments,
  ]);
}
