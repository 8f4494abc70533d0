import { readFile, stat } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import {
  appDirectory,
  outputDirectory,
  resolvePackageDirectory,
  runCommand,
  runReactNativeScript,
} from './run-command';

const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE =
  /^(dev|e2e|bench|server)\/|^mobile\/test\/|node_modules\/react-native-web\//;
/** Every test login is an address under the reserved `.example` domain. */
const TEST_LOGIN = /[\w.]+@[\w-]+\.example\b/;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function checkBundleContents(bundlePath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSources = sources
    .map(source => relative(resolve(appDirectory, '..'), source).replaceAll('\\', '/'))
    .filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenSources.join(', ')}`);
  }

  const testLogin = TEST_LOGIN.exec(await readFile(bundlePath, 'utf8'));
  if (testLogin) throw new Error(`${bundlePath} contains the test login ${testLogin[0]}`);
}

async function compileBytecode(bundlePath: string): Promise<number> {
  const hermescPath = join(
    resolvePackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_PATHS[process.platform] ?? '',
  );
  // The Linux binary is x86-64 only. On Arm, HERMESC_EMULATOR names the program that runs it.
  const emulator = process.env.HERMESC_EMULATOR ? [process.env.HERMESC_EMULATOR] : [];
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of React Native's own release builds.
  await runCommand([
    ...emulator,
    hermescPath,
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return (await stat(bytecodePath)).size;
}

export async function buildReleaseBundle(platform: 'ios' | 'android'): Promise<void> {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    // Metro's cache holds the values that were inlined from `.env`.
    '--reset-cache',
  ]);
  await checkBundleContents(bundlePath);

  const byteCount = await compileBytecode(bundlePath);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
