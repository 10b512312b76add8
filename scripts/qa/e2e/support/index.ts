import { existsSync } from 'node:fs';
import { test as base, expect, type Page } from '@playwright/test';
import { packagePath } from '@/server/paths';
import { startTestServer, type TestServer } from '@/server/testing/server';
import { expectSoundScreen, watchErrors } from './checks';

export { expect };
export { expectAccessible, expectSoundScreen } from './checks';

interface Fixtures {
  /** Set it with `test.use` to run background work, or to change the mode or a setting. */
  serverOptions: Parameters<typeof startTestServer>[0];
  /** The real server, in this process, with an empty database for each test. */
  server: TestServer;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    if (!existsSync(packagePath('dist', 'app', 'index.html'))) {
      throw new Error('The web app is not built. Run: npx tsx scripts/build/web.ts');
    }
    const server = await startTestServer(serverOptions);
    // A test may stop it early, to see the app without it.
    let stopping;
    const stop = () => (stopping ??= server.stop());
    await provide({ ...server, stop });
    await stop();
  },

  /** So `page.goto('feed')` opens /app/feed, and `page.goto('')` the home tab. */
  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),

  async page({ page }, provide, { status, expectedStatus }) {
    const errors = watchErrors(page);
    await provide(page);
    expect(errors, 'errors in the console').toEqual([]);
    if (status === expectedStatus && !page.isClosed()) await expectSoundScreen(page);
  },
});

export function openTab(page: Page, name: '홈' | '피드' | '릴스' | '투표' | 'LIVE' | 'MY') {
  return page.getByRole('tab', { name }).click();
}
