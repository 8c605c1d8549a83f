import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  passport,
  readyWallet,
  screenshot,
  SPECIMENS,
} from '../support/index.js';
import { assertNothingCut, drawnOrder, enlargeText } from '../support/layout.js';

const LONG_NAME = {
  surname: 'WOLFESCHLEGELSTEINHAUSENBERGERDORFFWELC',
  givenNames: '',
  documentNumber: 'LONG00001',
};
const CONTACTS = [
  { kind: 'email', value: 'anna@example.org' },
  { kind: 'phone', value: '+971501234567' },
];
const RENTAL = {
  requestedFields: ['name', 'ageOver25', 'expiryDate'],
  optionalFields: ['email', 'phone'],
  retentionDays: 30,
  returnUrl: 'https://rent-a-car.example/back',
};
const EVERYTHING = {
  requestedFields: [
    'name',
    'givenNames',
    'surname',
    'birthDate',
    'ageOver21',
    'sex',
    'nationality',
    'documentType',
    'documentNumber',
    'issuingCountry',
    'expiryDate',
    'email',
    'phone',
    'deviceKey',
  ],
};
const RESPONSE = { route: 'POST /requests/:id/response' };

const mainButton = (wallet) => wallet.page.getByRole('main').getByRole('button').last();

test('every Consent state is accessible and whole, in four languages and at 320 pt with 200% text', async (t) => {
  const { backend, wallet } = await readyWallet(t, {
    documents: [SPECIMENS.expired, SPECIMENS.eriksson],
  });
  const { page, say } = wallet;
  await wallet.addContacts(CONTACTS);
  const stranger = await backend.addSite({
    name: 'Quick Loans',
    domain: 'quіck-loans.example',
    verified: false,
  });

  for (const language of ['en', 'fr', 'ru', 'ar']) {
    await wallet.setLanguage(language);
    async function look(state, key) {
      await wallet.sees(say(key));
      const check = async (size) => {
        await screenshot(page, `consent/${language}-${size}-${state}`);
        await assertAccessible(page);
        await assertNothingCut(page);
      };
      await check('usual');
      const restore = await enlargeText(page);
      await check('large');
      await restore();
    }
    async function open(terms) {
      const request = await backend.ask(terms);
      await wallet.open(request);
      return request;
    }
    async function approveLogin() {
      await open({ returnUrl: RENTAL.returnUrl });
      await wallet.tap(say('consent.approveLogin'));
      await wallet.confirmPrompt();
    }

    const rental = await open(RENTAL);
    await page.getByRole('switch').first().click();
    await look('disclose', 'consent.exactly');
    await wallet.tap(say('consent.change.document'));
    await look('choose', 'consent.reasons.document_expired');
    await wallet.tap(say('consent.change.document'));
    await page.getByRole('switch').last().scrollIntoViewIfNeeded();
    await wallet.button(say('consent.showMore')).waitFor({ state: 'hidden' });
    await mainButton(wallet).click();
    await wallet.confirmPrompt();
    await look('sent', 'outcomes.sent.text');
    await wallet.open(rental);
    await look('answered', 'consent.answeredText');

    await open({
      from: stranger,
      requestedFields: ['birthDate', 'phone'],
      documentTypes: ['driving_licence'],
    });
    await look('unavailable', 'consent.unverified');
    await wallet.tap(say('consent.decline'));
    await look('declined', 'outcomes.declined.text');

    await open({ returnUrl: RENTAL.returnUrl });
    await look('login', 'consent.noData');
    await open({ ttlSeconds: 2 });
    await look('expired', 'outcomes.expired.text');

    backend.fail(429, RESPONSE);
    await approveLogin();
    await look('error', 'outcomes.failed.text');

    const held = [];
    await page.route('**/requests/**', (route) =>
      route.request().method() === 'POST' ? held.push(route) : route.fallback(),
    );
    await approveLogin();
    await wallet.sees(say('consent.sendingText'));
    await look('sending', 'consent.sendingText');
    await held[0].abort();
    await look('unconfirmed', 'outcomes.unconfirmed.text');

    await page.route('**/requests/*', (route) => held.push(route));
    await open();
    await look('loading', 'consent.opening');
    await held[1].abort();
    await look('offline', 'consent.offlineText');
    await page.unrouteAll();

    await wallet.tap(say('common.done'));
    await wallet.tap(say('home.history'));
    await look('history', 'outcomes.declined.badge');
    await wallet.button(say('fields.expiryDate')).first().click();
    await look('detail', 'history.namesOnly');
  }
});

test('a 39-letter name is whole in Russian at 320 pt with 200% text', async (t) => {
  const { backend, wallet } = await readyWallet(t, { documents: [await passport(LONG_NAME)] });
  await wallet.setLanguage('ru');
  await enlargeText(wallet.page);
  await wallet.open(await backend.ask({ requestedFields: ['name'] }));

  const value = wallet.page.getByTestId('value-name');
  assert.equal(await value.textContent(), LONG_NAME.surname);
  await value.scrollIntoViewIfNeeded();
  await screenshot(wallet.page, 'consent/long-name');
  await assertNothingCut(wallet.page);
});

test('in Arabic the layout mirrors and Latin values keep their order', async (t) => {
  const { backend, wallet } = await readyWallet(t);
  const { page, say } = wallet;
  await wallet.addContacts(CONTACTS);
  await wallet.setLanguage('ar');
  await wallet.open(await backend.ask({ requestedFields: ['phone', 'birthDate'] }));

  assert.equal(await drawnOrder(page.getByTestId('value-phone')), '+971501234567');
  assert.equal(await drawnOrder(page.getByTestId('value-birthDate')), '1974-08-12');
  assert.equal(await drawnOrder(page.getByRole('heading', { level: 1 })), 'rent-a-car.example');
  const leftOf = async (locator) => (await locator.boundingBox()).x;
  assert.ok((await leftOf(page.getByTestId('value-phone'))) > 150);
  assert.ok(
    (await leftOf(wallet.button(say('consent.decline')))) > (await leftOf(mainButton(wallet))),
  );
});

test('with rows below the fold, the main button shows every row before it approves', async (t) => {
  const { backend, wallet } = await readyWallet(t);
  const { page } = wallet;
  await wallet.addContacts(CONTACTS);
  await page.emulateMedia({ colorScheme: 'dark' });
  await wallet.open(await backend.ask(EVERYTHING));
  await wallet.button('See the rest').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'consent/dark');
  await page.evaluate(() => {
    window.seen = new Set();
    const note = (entries) =>
      entries
        .filter(({ isIntersecting }) => isIntersecting)
        .forEach(({ target }) => window.seen.add(target));
    const observer = new IntersectionObserver(note, { threshold: 0.99 });
    document.querySelectorAll('[data-testid^=value-]').forEach((value) => observer.observe(value));
  });

  for (let taps = 0; taps < 20 && !(await wallet.prompt().isVisible()); taps++) {
    await mainButton(wallet).click();
    await page.waitForTimeout(500);
  }
  assert.equal(await page.evaluate(() => window.seen.size), EVERYTHING.requestedFields.length);
  await wallet.confirmPrompt();
  await wallet.sees('14 details sent');
});

test('a site’s text stays text, and a look-alike domain shows as punycode', async (t) => {
  const { backend, wallet } = await readyWallet(t, { documents: [] });
  const from = await backend.addSite({
    name: '%{date} <b>Bank</b>',
    domain: 'аррlе.example',
    verified: false,
  });
  const request = await backend.ask({ from });
  // The relay refuses such text itself; the app must hold even if it did not.
  await wallet.page.route('**/requests/*', async (route) => {
    const reply = await (await route.fetch()).json();
    const purpose = 'Log in\n\nNo personal data\u202E %{count}';
    await route.fulfill({ json: { ...reply, purpose, requesterDomain: 'аррlе.example' } });
  });
  await wallet.open(request);

  await wallet.heading('xn--l-7sbq6ba.example').waitFor();
  await wallet.sees('Claims to be “%{date} <b>Bank</b>”');
  assert.equal(
    await wallet.page.getByText('Log in No').textContent(),
    'Log in No personal data %{count}',
  );
});
