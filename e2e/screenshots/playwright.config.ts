import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/base-config';

const viewports = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  projects: viewports.flatMap(viewport =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme, deviceScaleFactor: 1.5 },
    })),
  ),
});
