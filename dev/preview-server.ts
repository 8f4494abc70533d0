import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, createServer, preview, type InlineConfig } from 'vite';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

const reactNativeWebDirectory = dirname(
  createRequire(import.meta.url).resolve('react-native-web/package.json'),
);
/** The `.web` files are the libraries' own. The app has none. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

function createViteConfig(isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('preview', import.meta.url)),
    logLevel: 'error',
    define: { global: 'globalThis', __DEV__: String(isDevelopment) },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: reactNativeWebDirectory }],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: { rolldownOptions: { moduleTypes }, minify: false, reportCompressedSize: false },
  };
}

/** Serves the app in a browser, reloading on changes. */
export async function startDevelopmentPreview(
  apiUrl: string,
  port: number,
): Promise<PreviewServer> {
  const config = createViteConfig(true);
  const server = await createServer({
    ...config,
    define: { ...config.define, 'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl) },
    server: { host: '127.0.0.1', port },
  });
  await server.listen();
  return { url: getLocalUrl(server.resolvedUrls), close: () => server.close() };
}

/** Builds the app once into `outputDirectory` and serves it, for browser tests. */
export async function startBuiltPreview(outputDirectory: string): Promise<PreviewServer> {
  const baseConfig = createViteConfig(false);
  const config = {
    ...baseConfig,
    build: { ...baseConfig.build, outDir: outputDirectory, emptyOutDir: true },
  };
  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  return { url: getLocalUrl(server.resolvedUrls), close: () => server.close() };
}

function getLocalUrl(urls: { local: string[] } | null): string {
  return new URL(urls?.local[0] ?? '').origin;
}
