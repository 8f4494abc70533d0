import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/base-config';

const largePhone = { width: 390, height: 844 };
const smallPhone = { width: 320, height: 568 };

export default defineConfig(baseConfig, {
  use: { deviceScaleFactor: 1.5 },
  projects: [
    ...[largePhone, smallPhone].flatMap(viewport =>
      (['light', 'dark'] as const).map(colorScheme => ({
        name: `${colorScheme}-${viewport.width}`,
        use: { viewport, colorScheme },
      })),
    ),
    { name: 'large-text', use: { viewport: largePhone }, metadata: { fontScale: 2 } },
  ],
});
