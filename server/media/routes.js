import { z } from 'zod';
import { LIMITS } from '../../src/domain/limits.js';
import { requiredText } from '../../src/domain/records.js';
import { transactAs } from '../auth/sessions.js';
import { needsFeature } from '../billing/gates.js';
import { inSnapshot } from '../db/database.js';
import { encodePhoto } from './encode.js';
import { photoFor, storePhoto } from './photos.js';

export const handleSchema = requiredText(100);

export default async function mediaRoutes(app) {
  // The bytes decide what an upload is. Without the text parser, a body can never be taken for a file's path.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  app.post(
    '/media',
    {
      bodyLimit: LIMITS.uploadBytes,
      preParsing: needsFeature('photos'),
      schema: {
        summary: 'Upload a JPEG, PNG or WebP image as raw bytes',
        response: { 201: z.object({ handle: z.string() }) },
      },
    },
    async (request, reply) => {
      const bytes = await encodePhoto(request.body);
      const handle = await transactAs(request, (trx, account) =>
        storePhoto(trx, account.id, bytes, app.now()),
      );
      return reply.code(201).send({ handle });
    },
  );

  app.get(
    '/media/:handle',
    { schema: { summary: 'A photo, as JPEG', params: z.object({ handle: handleSchema }) } },
    async ({ account, params }, reply) => {
      const bytes = await inSnapshot(app.db, (trx) => photoFor(trx, account, params.handle));
      return reply.type('image/jpeg').header('x-content-type-options', 'nosniff').send(bytes);
    },
  );
}
