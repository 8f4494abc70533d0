import type { FastifyPluginCallback } from 'fastify';
import type { Config } from '../../config';

const ANDROID_PACKAGE_NAME = 'com.frostcall.app';
const APP_LINK_PATHS = ['/invite/*', '/reset-password/*'];

/** Serves the files through which iOS and Android verify that the app may open this host's links. */
export function createAppLinksPlugin({
  IOS_APP_ID,
  ANDROID_CERT_FINGERPRINTS,
}: Config): FastifyPluginCallback {
  return (app, _options, done) => {
    if (IOS_APP_ID) {
      app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () => ({
        applinks: {
          details: [
            { appIDs: [IOS_APP_ID], components: APP_LINK_PATHS.map(path => ({ '/': path })) },
          ],
        },
        webcredentials: { apps: [IOS_APP_ID] },
      }));
    }
    if (ANDROID_CERT_FINGERPRINTS.length > 0) {
      app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE_NAME,
            sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
          },
        },
      ]);
    }
    done();
  };
}
