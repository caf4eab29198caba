import { z } from 'zod';
import { LIMITS } from '../../src/domain/limits.js';
import { RECORD_SCHEMAS } from '../../src/domain/records.js';
import { profileSchema } from '../accounts/accounts.js';
import { transactAs } from '../auth/sessions.js';
import { HttpError } from '../http/errors.js';
import { changeSchema, readChange } from './changes.js';
import { readCursor } from './cursor.js';
import { readPage } from './pull.js';
import { applyChanges } from './push.js';

const { item, space, template, activity, badge } = RECORD_SCHEMAS;
const anyRecord = z.union(Object.values(RECORD_SCHEMAS));

// The document shows what a change should be. Each one is validated by itself, so a bad one blocks no other.
const documentedChange = z.toJSONSchema(changeSchema.extend({ record: anyRecord }), { io: 'input' });
const pushSchema = z.object({
  cursor: z.string().nullish(),
  changes: z.array(z.unknown().meta(documentedChange)),
});

const resultsSchema = z.object({
  results: z.array(
    z.object({
      id: z.string().nullable(),
      status: z.literal([200, 400, 403, 409, 410]),
      code: z.string().optional(),
      message: z.string().optional(),
      record: anyRecord.optional(),
    }),
  ),
  serverTime: z.int(),
});

const purgedItem = z.object({
  id: z.guid(),
  spaceId: z.guid(),
  updatedAt: z.int(),
  deleted: z.literal(true),
  purged: z.literal(true),
});

const pageSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  serverTime: z.int(),
  profile: profileSchema,
  spaces: z.array(space),
  people: z.array(profileSchema.pick({ id: true, displayName: true })),
  items: z.array(z.union([item, purgedItem])),
  removed: z.array(purgedItem.pick({ id: true, spaceId: true })),
  templates: z.array(template),
  activity: z.array(activity),
  badges: z.array(badge),
});

// Text skips the response schema, which here only documents.
const sendJson = (reply, json) => reply.type('application/json').send(json);

async function refuseLongPush({ body }) {
  if (Array.isArray(body?.changes) && body.changes.length > LIMITS.pushChanges) {
    const limit = LIMITS.pushChanges.toLocaleString('en');
    throw new HttpError(413, 'too_many_changes', `A push holds at most ${limit} changes.`);
  }
}

export default async function syncRoutes(app) {
  app.post(
    '/sync',
    {
      bodyLimit: LIMITS.pushBytes,
      preValidation: refuseLongPush,
      schema: { summary: 'Send queued changes', body: pushSchema, response: { 200: resultsSchema } },
    },
    async (request, reply) => {
      const changes = request.body.changes.map(readChange);
      const results = await transactAs(request, (trx, account, device) => {
        readCursor(request.body.cursor, account.epoch);
        return applyChanges({ trx, account, deviceKey: device.key, now: app.now() }, changes);
      });
      return sendJson(reply, JSON.stringify({ results, serverTime: app.now() }));
    },
  );

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Fetch the next page of changes',
        querystring: z.object({ since: z.string().optional() }),
        response: { 200: pageSchema },
      },
    },
    async (request, reply) => {
      const page = await readPage(request, request.query.since);
      app.presence.note(request.device, 'lastSyncedAt');
      return sendJson(reply, page);
    },
  );
}
