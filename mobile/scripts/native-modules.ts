import { join } from 'node:path';
import packageJson from '../package.json';
import { appDirectory, outputDirectory, runReactNativeScript } from './run-command';

const NATIVE_PACKAGE = /^(@notifee\/|@react-native-|react-native-)/;
const JAVASCRIPT_ONLY_PACKAGES = ['react-native-modal', 'react-native-toast-message'];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<'ios' | 'android', object | null> } | undefined>;
}

/** Fails unless both native projects would link every native dependency. */
export async function checkAutolinking(): Promise<void> {
  const { dependencies } = JSON.parse(
    await runReactNativeScript('cli.js', ['config']),
  ) as AutolinkingConfig;
  const nativePackageNames = Object.keys(packageJson.dependencies).filter(
    name => NATIVE_PACKAGE.test(name) && !JAVASCRIPT_ONLY_PACKAGES.includes(name),
  );
  const unlinkedNames = nativePackageNames.filter(name => {
    const platforms = dependencies[name]?.platforms;
    return !platforms?.ios || !platforms.android;
  });
  if (unlinkedNames.length > 0) throw new Error(`Autolinking misses ${unlinkedNames.join(', ')}`);
  console.log(`autolinking: ${nativePackageNames.length} native packages on both platforms`);
}

/** Fails unless React Native can generate the native interface of every library. */
export async function checkCodegen(): Promise<void> {
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${appDirectory}`,
    '--targetPlatform=all',
    `--outputPath=${join(outputDirectory, 'codegen')}`,
  ]);
  console.log('codegen: generated for both platforms');
}
