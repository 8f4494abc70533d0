import { fileURLToPath } from 'node:url';
import type { Role } from '@frostcall/contract';
import { startApiStub, type ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { STUB_TOKENS } from '@frostcall/dev/api-stub/modules/auth';
import { expect, test, type Page } from '@playwright/test';
import { launchApp } from '../support/app-page';
import { applyFontScale, reportFontScale } from './font-scale';

const outputDirectory = fileURLToPath(new URL('../../screenshots', import.meta.url));
/** Long enough for a sheet or a screen transition to finish. */
const ANIMATION_TIMEOUT_MS = 450;

interface Scene {
  role?: Role;
  isSignedIn?: boolean;
  path?: string;
  /** Runs before the app loads. */
  prepare?: (stub: ApiStub, page: Page) => void | Promise<void>;
  /** Drives the app to the state and waits until that state is visible. */
  show: (page: Page, stub: ApiStub) => Promise<unknown>;
}

/** Gives the page the safe areas of a phone of its size: a notch and a home bar, or a plain status bar. */
async function emulateSafeAreas(page: Page) {
  const insets =
    page.viewportSize()!.height > 600 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Declares a test that writes `screenshots/<project>/<name>.png`. */
export function captureScene(
  name: string,
  { role, isSignedIn = true, path, prepare, show }: Scene,
) {
  test(name, async ({ page }, testInfo) => {
    const { fontScale = 1 } = testInfo.project.metadata as { fontScale?: number };
    const stub = await startApiStub(role);
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    try {
      await emulateSafeAreas(page);
      await reportFontScale(page, fontScale);
      await prepare?.(stub, page);
      await launchApp(page, stub.url, {
        path,
        login: isSignedIn ? { ...stub.records.account, ...STUB_TOKENS } : undefined,
      });
      await show(page, stub);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      if (fontScale !== 1) await applyFontScale(page, fontScale);
      await page.screenshot({ path: `${outputDirectory}/${testInfo.project.name}/${name}.png` });
      expect(pageErrors).toEqual([]);
    } finally {
      await stub.close();
    }
  });
}
