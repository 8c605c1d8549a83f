import assert from 'node:assert/strict';
import { test } from 'node:test';
import { disclose, LOGIN, startRelay, until } from '../../relay/test/support.js';

const ANSWER = { route: 'POST /requests/:id/response' };

test("a set refusal hits the wallet's next call only, and leaves the site alone", async (t) => {
  const { standIn, site, holder } = await startRelay(t);
  const refusals = [
    { status: 401, code: 'unauthorized' },
    { status: 409, code: 'already_answered' },
    { status: 410, code: 'request_expired' },
    { status: 429, code: 'rate_limited', retryAfter: 30 },
  ];
  for (const refusal of refusals) {
    standIn.fail(refusal.status);
    const { url } = await site.createRequest(LOGIN);
    await assert.rejects(holder.open(url), refusal);
    await holder.approve(url);
  }
  assert.throws(() => standIn.fail(418), TypeError);
});

test('a network failure comes before the route, and a lost reply after it', async (t) => {
  const { standIn, site, holder, ask } = await startRelay(t);
  const { request, shown } = await ask(LOGIN);
  const answer = holder.sign(shown);
  standIn.reset();
  const statusAfter = { network: 'pending', lost_reply: 'answered' };
  for (const [fault, status] of Object.entries(statusAfter)) {
    standIn.fail(fault, ANSWER);
    await assert.rejects(holder.send(shown, answer), { code: 'relay_unreachable' });
    assert.equal((await site.poll(request)).status, status);
  }
  await assert.rejects(holder.send(shown, answer), { sameResponse: true });
  const sent = { method: 'POST', url: `/requests/${request.id}/response`, ...ANSWER, body: answer };
  assert.deepEqual(
    standIn.log.filter(({ route }) => route === ANSWER.route),
    [undefined, 200, 409].map((status) => ({ ...sent, status })),
  );
});

test('a delayed call is held before its route runs', async (t) => {
  const { standIn, site, holder, ask } = await startRelay(t);
  const { request, shown } = await ask(LOGIN);
  standIn.delay(60_000, { ...ANSWER, times: 1 });
  holder.send(shown, holder.sign(shown)).catch(() => {});
  await until(() => standIn.log.at(-1).body?.signature);
  assert.deepEqual(await site.poll(request), { status: 'pending' });
  await holder.approve(request.url);
});

test("the scripted holder works out ages by the relay's date and invents no value", async (t) => {
  const { site, holder } = await startRelay(t, { holder: { values: { birthDate: '2012-06-15' } } });
  const request = await site.createRequest(disclose(['ageOver18', 'ageOver19']));
  await holder.approve(request.url);
  const { fields } = await site.waitForResult(request);
  assert.deepEqual(fields, { ageOver18: true, ageOver19: false });
  const { url } = await site.createRequest(disclose(['phone']));
  await assert.rejects(holder.approve(url), { code: 'field_unavailable' });
});
