import { hash } from 'node:crypto';
import { TEXTS } from './texts.js';

const STYLE = `
body { margin: 0; min-height: 100vh; display: flex; flex-direction: column;
  background: #181e25; color: #181e25; font: 1rem/1.5 system-ui, sans-serif; }
header { padding: 2rem 1.5rem; color: #fff; font-size: 1.25rem; font-weight: 700; }
main { flex: 1; padding: 2rem 1.5rem; border-radius: 1.75rem 1.75rem 0 0; background: #fff; }
header, main { box-sizing: border-box; width: 100%; max-width: 30rem; margin-inline: auto; }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; overflow-wrap: anywhere; }
a { display: block; margin-block: 2rem; padding: 1rem; border-radius: 2rem; background: #7ddd7d;
  color: inherit; font-weight: 700; text-align: center; text-decoration: none; }
a:active { opacity: 0.7; }
small { color: #555d66; font-size: 0.875rem; }
`;

/** The Content-Security-Policy source that allows this page's style and no other. */
export const STYLE_SOURCE = `'sha256-${hash('sha256', STYLE, 'base64')}'`;

/** `link` goes in unescaped: it must be made from a checked request id. */
export function linkPage(language, link) {
  const { direction, title, lead, open, help } = TEXTS[language];
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>ID Wallet</title>
<style>${STYLE}</style>
</head>
<body>
<header>ID Wallet</header>
<main>
<h1>${title}</h1>
<p>${lead}</p>
<a href="${link}">${open}</a>
<small>${help}</small>
</main>
</body>
</html>
`;
}
