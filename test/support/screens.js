import { wording } from './wording.js';

export const CREDENTIALS = { email: 'holder@example.org', password: 'a long enough password' };

/** Works the wallet's screens in `root`, a page or a frame, by role and accessible name. */
export function screensOf(root, language = () => 'en') {
  const say = (key, values) => wording(language(), key, values);
  const byRole = (role) => (name) => root.getByRole(role, { name });
  const [button, heading, textbox] = ['button', 'heading', 'textbox'].map(byRole);
  const tap = (name) => button(name).click();
  const prompt = () => root.getByRole('dialog', { name: say('demo.promptName') });
  const gauge = () => root.getByRole('progressbar', { name: say('home.trustScore') });
  const answerPrompt = (key) =>
    prompt()
      .getByRole('button', { name: say(key) })
      .click();
  const confirmPrompt = () => answerPrompt('demo.confirm');

  async function sendCredentials(action, { email, password }) {
    await tap(say(action));
    await textbox(say('auth.email')).fill(email);
    await textbox(say('auth.password')).fill(password);
    await tap(say(action));
    await confirmPrompt();
  }

  /** From Home, types a specimen's key, with any `changes`, and starts the read. */
  async function readChip({ name, note, printed }, changes) {
    await button(say('home.addFirst'))
      .or(button(say('home.addDocument')))
      .click();
    const hasText = note && say(`enrolment.specimens.${note}`);
    await root.getByRole('radio', { name }).filter({ hasText }).click();
    for (const [field, value] of Object.entries({ ...printed, ...changes })) {
      await textbox(say(`enrolment.fields.${field}`)).fill(value);
    }
    await tap(say('enrolment.read'));
  }

  return {
    say,
    button,
    heading,
    textbox,
    tap,
    /** Waits for visible text. Screens lower in the stack stay in the page, hidden. */
    sees: (text) => root.getByText(text).filter({ visible: true }).first().waitFor(),

    prompt,
    confirmPrompt,
    cancelPrompt: () => answerPrompt('common.cancel'),

    signUp: (credentials = CREDENTIALS) => sendCredentials('auth.signUp', credentials),
    async signIn(credentials = CREDENTIALS) {
      await sendCredentials('auth.signIn', credentials);
      await prompt().getByText(say('auth.signIn')).waitFor();
      await confirmPrompt();
    },

    atHome: () => gauge().waitFor(),
    score: async () => Number(await gauge().getAttribute('aria-valuenow')),

    readChip,
    /** From Home to Home. */
    async enrol(specimen) {
      await readChip(specimen);
      await tap(say('common.done'));
      await gauge().waitFor();
    },
  };
}
