import { z } from 'zod';
import { HttpError } from '../http/errors.js';
import { randomToken } from '../tokens.js';
import {
  appRequestSchema,
  backToApp,
  checkRedirect,
  handOver,
  keepStep,
  ownOrigin,
  takeStep,
} from './handoff.js';

const VISIT_LIFE_MS = 15 * 60_000;

export default async function googlePages(app) {
  app.get(
    '/auth/authorize',
    { config: { access: 'public' }, schema: { summary: 'Start a sign-in', querystring: appRequestSchema } },
    async (request, reply) => {
      const appRequest = request.query;
      checkRedirect(appRequest, request);
      const visit = {
        appRequest,
        verifier: randomToken(),
        callbackUrl: `${ownOrigin(request)}/auth/callback`,
      };
      const state = await keepStep(app, 'visit', visit, VISIT_LIFE_MS);
      return reply.redirect(await app.identity.authorizationUrl({ ...visit, state }));
    },
  );

  app.get(
    '/auth/callback',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Where Google sends the browser back',
        querystring: z.looseObject({ state: z.string() }),
      },
    },
    async (request, reply) => {
      const { state, error: refusal } = request.query;
      const visit = await takeStep(app, 'visit', state);
      if (!visit) throw new HttpError(400, 'expired', 'This sign-in has expired or was already used.');
      if (refusal === 'access_denied') return backToApp(reply, visit.appRequest, { error: refusal });

      let idToken;
      try {
        const calledUrl = new URL(`${visit.callbackUrl}?${new URLSearchParams(request.query)}`);
        idToken = await app.identity.idTokenFrom(calledUrl, { state, verifier: visit.verifier });
      } catch (error) {
        request.log.warn({ err: error, reason: error.error }, 'Google did not complete a sign-in');
        return backToApp(reply, visit.appRequest, { error: 'server_error' });
      }
      return handOver(reply, visit.appRequest, idToken);
    },
  );
}
