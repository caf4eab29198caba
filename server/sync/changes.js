import { z } from 'zod';
import { RECORD_SCHEMAS } from '../../src/domain/records.js';
import { insertRows, preparedAmong } from '../db/bulk.js';
import { digestOf } from '../tokens.js';

const PLAIN_ID = /^[ -~]{0,100}$/;

export const changeSchema = z.object({
  id: z.string(),
  type: z.enum(Object.keys(RECORD_SCHEMAS)),
  base: z.number().nullish(),
  record: z.unknown(),
});

// Compiled, since a first sync validates thousands of changes.
const envelopeSchema = z.compile(changeSchema);
const recordSchemas = Object.fromEntries(
  Object.entries(RECORD_SCHEMAS).map(([type, schema]) => [type, z.compile(schema)]),
);

// Enough of an invalid record to find its stored version, so that the answer can carry that.
const identitySchema = z.object({ id: z.guid().catch(''), code: RECORD_SCHEMAS.badge.shape.code.catch('') });

function invalid({ issues: [{ path, message }] }, ...within) {
  return {
    status: 400,
    code: 'invalid',
    message: `${[...within, ...path].join('.') || 'change'}: ${message}`,
  };
}

/**
 * Validates one change. `key` names it in the log, `sent` is its record as it came, and `record` is the
 * valid record, or only its identity if there is a `refusal`.
 */
export function readChange(raw) {
  const id = typeof raw?.id === 'string' ? raw.id : null;
  // Any text is an id, but not any text fits in an index.
  const key = id === null || PLAIN_ID.test(id) ? id : digestOf(JSON.stringify(id));
  const envelope = envelopeSchema.safeParse(raw);
  if (!envelope.success) return { id, key, refusal: invalid(envelope.error) };

  const { type, base, record: sent } = envelope.data;
  const { data: record, error } = recordSchemas[type].safeParse(sent);
  if (!error) return { id, key, type, base, sent, record };
  return {
    id,
    key,
    type,
    sent,
    record: identitySchema.safeParse(sent).data,
    refusal: invalid(error, 'record'),
  };
}

const findOutcomes = preparedAmong((db, ids, accountId) =>
  db
    .selectFrom('changes')
    .select(['id', 'status', 'code'])
    .where('accountId', '=', accountId)
    .where('id', 'in', ids),
);

const markPushed = preparedAmong((db, ids, accountId, pushedAt) =>
  db.updateTable('changes').set({ pushedAt }).where('accountId', '=', accountId).where('id', 'in', ids),
);

/** The outcome of every change id that the account has used, so that a repeat is answered and not applied. */
export async function openChangeLog({ trx, account, deviceKey, now }, changes) {
  const keys = changes.map((change) => change.key).filter((key) => key !== null);
  const repeats = await findOutcomes(trx, keys, account.id);
  const outcomes = new Map(repeats.map(({ id, status, code }) => [id, { status, code: code ?? undefined }]));
  const rows = [];

  return {
    once(key, decide) {
      if (outcomes.has(key)) return outcomes.get(key);
      const outcome = decide();
      if (key === null) return outcome;
      outcomes.set(key, outcome);
      const { status, code = null } = outcome;
      rows.push({ accountId: account.id, id: key, deviceKey, status, code, pushedAt: now });
      return outcome;
    },

    async save() {
      // Only a new id shows that the device is done with those it left out: mere repeats may be a late request.
      if (rows.length === 0) return;
      await insertRows(trx, 'changes', rows);
      // The purge keeps an id for as long as it is still being sent.
      await markPushed(
        trx,
        repeats.map((repeat) => repeat.id),
        account.id,
        now,
      );
    },
  };
}
