import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, openBrowser, startBackend, withScope } from '../support/index.js';

/** Runs `act` on a page, as a test of its own would, and gives that test's verdict. */
const verdictOf = (backend, act) =>
  withScope(async (scope) => {
    const { page } = await openBrowser(scope, { origins: [backend.url] });
    await page.goto(`${backend.url}/wallet/`);
    await act(page);
  });

test('the harness fails a test on a page error, another origin or an axe violation', async (t) => {
  const [backend, other] = [await startBackend(t), await startBackend(t)];
  const faults = {
    'Page error': (page) =>
      Promise.all([
        page.context().waitForEvent('weberror'),
        page.addScriptTag({ content: 'throw new Error("planted")' }),
      ]),
    'Request to another origin': (page) => page.goto(`${other.url}/health`),
    'button-name': async (page) => {
      await page.evaluate(() => document.body.append(document.createElement('button')));
      await assertAccessible(page);
    },
  };
  for (const [message, act] of Object.entries(faults)) {
    await assert.rejects(verdictOf(backend, act), new RegExp(message));
  }
});
