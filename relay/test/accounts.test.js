import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { createDeviceKey } from '../../demo/testing/index.js';
import { deviceKeyIdOf, loginText, spkiToPem } from '../../protocol/index.js';
import { CHALLENGE_LIFETIME_MS } from '../accounts/challenges.js';
import { SESSION_LIFETIME_MS } from '../accounts/sessions.js';
import { assertRefused, startRelay } from './support.js';

const ANNA = { email: 'anna@example.org', password: 'caf\u00e9 au lait' };
const UNKNOWN_REQUEST = `/requests/${'a'.repeat(22)}`;

async function startWithAnna(t, options) {
  const started = await startRelay(t, { holder: ANNA, ...options });
  const { call, holder } = started;
  async function credentials(key = holder.key) {
    const { challenge } = (await call('POST', '/auth/challenge', { body: {} })).body;
    return { ...ANNA, challenge, signature: key.sign(loginText(challenge)) };
  }
  return { ...started, credentials, logIn: (body) => call('POST', '/auth/login', { body }) };
}

test('sign-up gives a session and the account, under the clean address', async (t) => {
  const { call } = await startRelay(t);
  const { devicePublicKey, deviceKeyId } = createDeviceKey();
  const { status, body } = await call('POST', '/auth/signup', {
    body: {
      email: ' Anna@Example.ORG ',
      password: ANNA.password,
      devicePublicKey: devicePublicKey.replaceAll('\n', '\r\n'),
      deviceKeyId,
    },
  });
  assert.equal(status, 201);
  assert.deepEqual(body.account, {
    id: body.account.id,
    email: ANNA.email,
    createdAt: '2030-06-15T12:00:00.000Z',
    devicePublicKey,
    deviceKeyId,
    assurance: 'self_asserted',
  });
  assertRefused(await call('GET', UNKNOWN_REQUEST, { bearer: body.token }), 404, 'not_found');
});

test('sign-up refuses bad input with its cause', async (t) => {
  const { call } = await startWithAnna(t);
  const { devicePublicKey, deviceKeyId } = createDeviceKey();
  const good = { ...ANNA, email: 'new@example.org', devicePublicKey, deviceKeyId };
  const keyOn = (namedCurve) =>
    generateKeyPairSync('ec', {
      namedCurve,
      publicKeyEncoding: { type: 'spki', format: 'der' },
      privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    });
  const [p256, p384] = [keyOn('P-256'), keyOn('P-384')];
  const asKey = (pem, spki) => ({ devicePublicKey: pem, deviceKeyId: deviceKeyIdOf(spki) });
  const cases = [
    [{ email: 'ANNA@example.org' }, 409, 'email_taken'],
    [{ email: 'anna' }, 400, 'invalid_email'],
    [{ password: 'short' }, 400, 'weak_password'],
    [{ password: 12345678 }, 400, 'invalid_request'],
    [{ assurance: 'attested' }, 400, 'invalid_request'],
    [{ deviceKeyId: createDeviceKey().deviceKeyId }, 400, 'invalid_device_key'],
    [{ devicePublicKey: '-----BEGIN PUBLIC KEY-----' }, 400, 'invalid_device_key'],
    [asKey(spkiToPem(p384.publicKey), p384.publicKey), 400, 'invalid_device_key'],
    [asKey(p256.privateKey, p256.publicKey), 400, 'invalid_device_key'],
  ];
  for (const [changes, status, code] of cases) {
    const body = { ...good, ...changes };
    assertRefused(await call('POST', '/auth/signup', { body }), status, code);
  }
  assert.equal((await call('POST', '/auth/signup', { body: good })).status, 201);
});

test('login needs the password, the device key and a fresh, unused challenge', async (t) => {
  const { credentials, logIn, holder, standIn } = await startWithAnna(t);
  const assertWrong = async (body) => assertRefused(await logIn(body), 401, 'invalid_credentials');

  const typed = { email: 'Anna@example.org ', password: ANNA.password.normalize('NFD') };
  const good = { ...(await credentials()), ...typed };
  const { status, body } = await logIn(good);
  assert.equal(status, 200);
  assert.deepEqual(body.account, holder.account);

  await assertWrong(good);
  await assertWrong({ ...(await credentials()), password: 'another password' });
  await assertWrong({ ...(await credentials()), email: 'nobody@example.org' });
  await assertWrong({ ...(await credentials()), email: 'nobody' });
  await assertWrong(await credentials(createDeviceKey()));
  await assertWrong({ ...ANNA, challenge: 'own', signature: holder.key.sign(loginText('own')) });
  const stale = await credentials();
  standIn.clock.advance(CHALLENGE_LIFETIME_MS);
  await assertWrong(stale);
});

test('password guesses are limited, and a stranger cannot use up the attempts', async (t) => {
  const { credentials, logIn } = await startWithAnna(t, { rateLimitScale: 0.2 });
  for (let guess = 0; guess < 5; guess += 1) {
    assert.equal((await logIn(await credentials(createDeviceKey()))).status, 401);
  }
  const guess = async () => logIn({ ...(await credentials()), password: 'a wrong guess' });
  assert.equal((await logIn(await credentials())).status, 200);
  assert.equal((await guess()).status, 401);
  assertRefused(await guess(), 429, 'rate_limited');
});

test('a session ends at logout or with age, and others go on', async (t) => {
  const { call, credentials, logIn, holder, standIn } = await startWithAnna(t);
  const { token } = (await logIn(await credentials())).body;
  const use = (bearer) => call('GET', UNKNOWN_REQUEST, { bearer });
  assert.equal((await call('POST', '/auth/logout', { bearer: holder.token })).status, 200);
  assertRefused(await use(holder.token), 401, 'unauthorized');
  assertRefused(await use(undefined), 401, 'unauthorized');
  assertRefused(await use(token), 404, 'not_found');
  standIn.clock.advance(SESSION_LIFETIME_MS);
  assertRefused(await use(token), 401, 'unauthorized');
});
