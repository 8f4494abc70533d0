import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';

const server = await setUpServer({
  variables: {
    IOS_APP_ID: 'ABCDE12345.com.frostcall.app',
    ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
  },
});

test('the iOS association file gives invite links to the configured app', async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);

  expect(await response.json()).toMatchObject({
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.com.frostcall.app'],
          components: expect.arrayContaining([{ '/': '/invite/*' }]),
        },
      ],
    },
  });
});

test('the Android association file lists each signing certificate', async () => {
  const response = await fetch(`${server.url}/.well-known/assetlinks.json`);

  expect(await response.json()).toMatchObject([
    { target: { package_name: 'com.frostcall.app', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
  ]);
});
