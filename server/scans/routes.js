import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { fromLocalDate } from '../../src/domain/days.js';
import { itemFieldsSchema } from '../../src/domain/records.js';
import { transactAs } from '../auth/sessions.js';
import { needsFeature } from '../billing/gates.js';
import { HttpError } from '../http/errors.js';
import { takeUpload } from '../media/photos.js';
import { handleSchema } from '../media/routes.js';
import { createRecognizer, INSTALL_HINT } from './recognizer.js';

const UNREADABLE = "Couldn't read that – try again or add manually";

function isLocale(tag) {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

const scanSchema = z.object({
  imageHandle: handleSchema,
  locale: z.string().max(100).refine(isLocale, 'Give a language tag, such as en-GB.').default('en-US'),
  today: itemFieldsSchema.shape.date.optional(),
});

const resultSchema = z.object({
  status: z.enum(['done', 'failed']),
  suggestions: z.array(
    z.object({
      name: z.string(),
      date: z.string().nullable(),
      quantity: z.number(),
      unit: z.string(),
      category: z.string(),
      confidence: z.number(),
    }),
  ),
  message: z.string().optional(),
});

const REFUSALS = {
  busy: () => new HttpError(503, 'scan_busy', 'The server is busy with other scans. Try again in a moment.'),
  unavailable: () => new HttpError(503, 'scan_unavailable', INSTALL_HINT),
};

export default async function scanRoutes(app) {
  const recognizer = createRecognizer(app.config.recognizer);
  app.addHook('onClose', () => recognizer.close());
  if (!recognizer.isInstalled()) app.log.warn(INSTALL_HINT);

  app.post(
    '/scans',
    {
      preParsing: needsFeature('scans'),
      schema: {
        summary: 'Suggest items from an uploaded label or receipt, and delete the upload',
        body: scanSchema,
        response: { 200: resultSchema },
      },
    },
    async (request) => {
      const { imageHandle, locale, today = fromLocalDate(new Date(app.now())) } = request.body;
      const id = randomUUID();
      const image = await transactAs(request, async (trx, account) => {
        const job = { id, userId: account.id, imageHandle, status: 'pending', createdAt: app.now() };
        await trx.insertInto('scanJobs').values(job).execute();
        return takeUpload(trx, account.id, imageHandle);
      });

      const { suggestions = [], error } = await recognizer.read({ image, locale, today }).then(
        (found) => ({ suggestions: found }),
        (failure) => ({ error: failure }),
      );
      const status = suggestions.length > 0 ? 'done' : 'failed';
      await app.db
        .updateTable('scanJobs')
        .set({ status, suggestions: JSON.stringify(suggestions) })
        .where('id', '=', id)
        .execute();

      if (error) request.log.warn({ err: error }, 'scan failed');
      if (error?.reason in REFUSALS) throw REFUSALS[error.reason]();
      return { status, suggestions, ...(status === 'failed' && { message: UNREADABLE }) };
    },
  );
}
