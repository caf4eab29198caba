import { z } from 'zod';
import { errorSchema, HttpError } from './errors.js';

export default async function healthRoute(app) {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false, quiet: true },
      schema: {
        summary: 'Answers 200 once the database does',
        response: { 200: z.object({ status: z.literal('ok') }), 503: errorSchema },
      },
    },
    async (request) => {
      try {
        await app.db.selectFrom('server').select('epoch').execute();
      } catch (error) {
        request.log.error({ err: error }, 'health check failed');
        throw new HttpError(503, 'database_down', 'The database does not answer.');
      }
      return { status: 'ok' };
    },
  );
}
