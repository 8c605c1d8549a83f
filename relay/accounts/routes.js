import {
  CodedError,
  isAcceptablePassword,
  loginText,
  normalizeEmail,
  PASSWORD_LENGTH,
} from '../../protocol/index.js';
import { isoTime, noBody, object, oneOf, text } from '../http/schema.js';
import { checkDeviceKey, isSignedByDevice } from './deviceKey.js';
import { hashPassword, isPassword } from './passwords.js';

const CREDENTIALS = { email: text(), password: text() };
const DEVICE_KEY = { devicePublicKey: text(1024), deviceKeyId: text(100) };
const SESSION = object({
  token: text(),
  account: object({
    id: text(),
    email: text(),
    createdAt: text(),
    ...DEVICE_KEY,
    assurance: oneOf(['attested', 'self_asserted']),
  }),
});

const SIGN_UP = { body: object({ ...CREDENTIALS, ...DEVICE_KEY }), response: { 201: SESSION } };
const CHALLENGE = { body: noBody, response: { 200: object({ challenge: text() }) } };
const LOGIN = {
  body: object({ ...CREDENTIALS, challenge: text(200), signature: text(200) }),
  response: { 200: SESSION },
};
const LOGOUT = { body: noBody, response: { 200: object({ status: text() }) } };

const wrongLogin = (message = 'The address, the password or the device key is wrong.') =>
  new CodedError('invalid_credentials', message);

export async function accountRoutes(api, { stores: { accounts }, guards }) {
  const signedIn = async (account) => ({
    token: await accounts.sessions.start(account.id),
    account: { ...account, createdAt: isoTime(account.createdAt) },
  });

  api.post('/auth/signup', { schema: SIGN_UP, onRequest: guards.signUp }, async (call, reply) => {
    const { body } = call;
    const email = normalizeEmail(body.email);
    if (!email) throw new CodedError('invalid_email', 'This is not an e-mail address.');
    if (!isAcceptablePassword(body.password)) {
      const { min, max } = PASSWORD_LENGTH;
      throw new CodedError('weak_password', `A password has ${min} to ${max} characters.`);
    }
    const deviceKey = checkDeviceKey(body);
    const passwordHash = await hashPassword(body.password);
    const account = await accounts.add({ email, passwordHash, deviceKey });
    reply.code(201);
    return signedIn(account);
  });

  api.post('/auth/challenge', { schema: CHALLENGE, onRequest: guards.anonymous }, async () => ({
    challenge: await accounts.challenges.issue(),
  }));

  api.post('/auth/login', { schema: LOGIN, onRequest: guards.anonymous }, async (call) => {
    const { email, password, challenge, signature } = call.body;
    if (!(await accounts.challenges.use(challenge))) {
      throw wrongLogin('The challenge is unknown, used or too old.');
    }
    const account = await accounts.findByEmail(email);
    // The key comes first: without it nobody can guess passwords or use up the account's attempts.
    if (!account || !isSignedByDevice(account, loginText(challenge), signature)) throw wrongLogin();
    call.account = account;
    await guards.passwordAttempt(call);
    if (!(await isPassword(account.passwordHash, password))) throw wrongLogin();
    return signedIn(account);
  });

  api.post('/auth/logout', { schema: LOGOUT, onRequest: guards.holder }, async ({ account }) => {
    await accounts.sessions.end(account.sessionId);
    return { status: 'signed_out' };
  });
}
