/** The part of an error that may be kept: its code, and nothing that could hold a value. */
export const storableError = ({ code = 'unknown', retryAfter }) => ({
  code,
  ...(retryAfter && { retryAfter }),
});
