import {
  startTestServer,
  type TestMember,
  type TestServer,
} from '@frostcall/dev/testing/test-server';
import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { launchApp } from './app-page';

export { expect } from '@playwright/test';

interface Fixtures {
  server: TestServer;
  /** Opens the app in a new browser context, which is one phone. It is signed in as `member` if given. */
  openPhone: (member?: TestMember, path?: string) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, use) {
    const server = await startTestServer({ variables: { NWS_POLL_INTERVAL_SECONDS: '1' } });
    await use(server);
    await server.close();
  },
  async openPhone({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (member, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      const login = member && {
        ...(await member.getAccount()),
        sessionToken: member.sessionToken,
        refreshToken: member.refreshToken,
      };
      await launchApp(page, server.url, { login, path });
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
