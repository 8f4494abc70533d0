import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startBuiltPreview } from '@frostcall/dev/preview-server';

export default async function startPreview() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'frostcall-preview-'));
  const preview = await startBuiltPreview(outputDirectory);
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await preview.close();
    await rm(outputDirectory, { recursive: true });
  };
}
