import { z } from 'zod';

const MAILBOX = /[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+/u.source;
const LABEL = /[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/u.source;

export const BAD_ADDRESS = 'Enter an e-mail address, such as name@example.com.';

/** A typed e-mail address. Local sign-in and invites share it, so that whoever can sign in can be invited. */
export const addressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .pipe(z.email({ pattern: new RegExp(`^${MAILBOX}@${LABEL}(?:\\.${LABEL})+$`, 'u') }));
