import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  openWallet,
  readyWallet,
  screenshot,
  SPECIMENS,
  startBackend,
} from '../support/index.js';

test('check 1: after sign-up, Home shows "Add your first ID" and a score of 0', async (t) => {
  const wallet = await openWallet(t, await startBackend(t));
  await wallet.signUp();

  await wallet.button('Add your first ID').waitFor();
  assert.equal(await wallet.score(), 0);
  await assertAccessible(wallet.page);
  await screenshot(wallet.page, 'home-empty');
});

test('check 2: a passport read with the right key passes, and the score is 40', async (t) => {
  const { wallet } = await readyWallet(t, { documents: [] });
  const before = wallet.requests.length;
  await wallet.readChip(SPECIMENS.eriksson);
  await wallet.heading('Chip check passed').waitFor();
  await wallet.tap('Done');

  assert.equal(await wallet.score(), 40);
  await wallet.sees(/^Verified$/);
  assert.deepEqual(wallet.calls(before), []);
  const documents = await wallet.vault.list('documents');
  assert.deepEqual(
    documents.map(({ documentNumber, chipAuth }) => [documentNumber, chipAuth]),
    [['L898902C3', 'passed']],
  );
  await screenshot(wallet.page, 'home-passport');

  await wallet.restart();
  assert.equal(await wallet.score(), 40);
});

test('check 4: a wrong birth date is refused by the chip, and nothing is saved', async (t) => {
  const { wallet } = await readyWallet(t, { documents: [] });
  await wallet.readChip(SPECIMENS.eriksson, { birthDate: '1974-08-13' });

  const alert = wallet.page.getByRole('alert');
  await alert.getByText('The chip refused these details').waitFor();
  assert.equal(await wallet.textbox('Date of birth').inputValue(), '1974-08-13');
  assert.deepEqual(await wallet.vault.list('documents'), []);
  assert.deepEqual(await wallet.vault.list('photos'), []);
  await wallet.tap('Back');
  await wallet.button('Add your first ID').waitFor();
  assert.equal(await wallet.score(), 0);
});
