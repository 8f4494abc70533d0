import type { LoginResult } from '@frostcall/contract';
import type { Page } from '@playwright/test';

/** The preview's globals, typed loosely because the app's types need React Native's. */
interface PreviewWindow {
  previewApiUrl: string;
  startSession(login: LoginResult): Promise<void>;
  runtime: { navigationRef: { isReady(): boolean; navigate(name: string, params?: object): void } };
}

/** Loads the app at `path`. With `login`, the app starts signed in. */
export async function launchApp(
  page: Page,
  apiUrl: string,
  { login, path = '/' }: { login?: LoginResult; path?: string } = {},
) {
  await page.addInitScript(
    url => void ((window as unknown as PreviewWindow).previewApiUrl = url),
    apiUrl,
  );
  await page.goto(`${process.env.PREVIEW_URL}${path}`);
  if (login) {
    await page.evaluate(result => (window as unknown as PreviewWindow).startSession(result), login);
  }
}

/** Opens a screen of the root stack by its name. */
export async function navigateTo(page: Page, screenName: string, params?: object) {
  await page.getByRole('tablist').waitFor({ state: 'attached' });
  await page.evaluate(
    ([name, values]) =>
      (window as unknown as PreviewWindow).runtime.navigationRef.navigate(name, values),
    [screenName, params] as const,
  );
}

export function openTab(page: Page, name: 'Alerts' | 'Drafts' | 'Map' | 'Manage' | 'Account') {
  return page.getByRole('tab', { name }).click();
}

/** Text on the visible screen. Screens lower in the stack stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
