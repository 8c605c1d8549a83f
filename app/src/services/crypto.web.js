export const { subtle } = crypto;
export const randomBytes = (length) => crypto.getRandomValues(new Uint8Array(length));
