import { readdirSync, readFileSync } from 'node:fs';
import { I18n } from 'i18n-js';

const LOCALES = new URL('../../app/src/locales/', import.meta.url);

const i18n = new I18n();
for (const file of readdirSync(LOCALES).filter((name) => name.endsWith('.json'))) {
  i18n.store(JSON.parse(readFileSync(new URL(file, LOCALES), 'utf8')));
}
i18n.missingBehavior = 'error';

/** The app's own words for a key, to find a control by its name in any language. */
export const wording = (locale, key, values) => i18n.t(key, { ...values, locale });
