import { hash, randomBytes } from 'node:crypto';

/** 128 random bits as base64url. */
export const randomId = () => randomBytes(16).toString('base64url');

/** 256 random bits as base64url. */
export const randomSecret = () => randomBytes(32).toString('base64url');

/** The stored form of a random secret. Anything that can be guessed needs `keyring.keyedHash`. */
export const secretHash = (secret) => hash('sha256', secret, 'base64url');
