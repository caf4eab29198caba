import { hash, randomBytes } from 'node:crypto';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const digestOf = (text) => hash('sha256', text, 'base64url');
