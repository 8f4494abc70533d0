import { mkdir, rm } from 'node:fs/promises';
import { checkAutolinking, checkCodegen } from './native-modules';
import { buildReleaseBundle } from './release-bundle';
import { outputDirectory } from './run-command';

/** Runs every release check that needs no Android or iOS SDK. */
async function runReleaseChecks(): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory);
  await checkAutolinking();
  await checkCodegen();
  await buildReleaseBundle('ios');
  await buildReleaseBundle('android');
}

runReleaseChecks().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
