// Controls, line and paragraph separators, lone surrogates and direction overrides or isolates.
const UNSAFE = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;
// Invisible characters, except the two joiners that Persian and Indic spelling need.
const INVISIBLE = /[^\P{Cf}\u200C\u200D]/gu;
const STACKED_MARKS = /(\p{M}{3})\p{M}+/gu;

/** True when the text could break a line or reorder the text around it. */
export const hasUnsafeCharacters = (text) => UNSAFE.test(text);

/** Someone else's text as one plain line that cannot spill over or reorder its neighbours. */
export const plainLine = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(new RegExp(UNSAFE, 'gu'), ' ')
    .replace(STACKED_MARKS, '$1')
    .replace(/[\s\u115F\u1160\u2800\u3164\uFFA0]+/g, ' ')
    .trim();

/** Typed or pasted text with ASCII digits, and without wide forms, invisible marks or padding. */
export const cleanTyped = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/\p{Cf}/gu, '')
    .trim();
