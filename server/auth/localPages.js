import { z } from 'zod';
import { requiredText } from '../../src/domain/records.js';
import { addressSchema, BAD_ADDRESS } from '../accounts/address.js';
import { tooManyRequests } from '../http/rateLimits.js';
import { appRequestSchema, checkRedirect, handOver } from './handoff.js';
import { NAME_LENGTH } from './idTokens.js';
import { localSignInPage, sendPage } from './pages.js';

const WRONG_CODES_A_MINUTE = 10;

const typed = z.string().max(2000).default('');
const nameSchema = requiredText(NAME_LENGTH);

function problemsOf(name, email, hasAccess) {
  return {
    ...(!name.success && { name: `Enter your name, in up to ${NAME_LENGTH} characters.` }),
    ...(!email.success && { email: BAD_ADDRESS }),
    ...(!hasAccess && { access_code: 'Enter this server’s access code.' }),
  };
}

export default async function localPages(app) {
  const countWrongCodes = app.createRateLimit({
    max: WRONG_CODES_A_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => `access code ${request.ip}`,
  });

  /** Past the limit even the right code waits, or guessing could simply go on. */
  async function isAccessCode(request, code) {
    if (code === '') return false;
    const isRight = app.identity.isAccessCode(code);
    const { remaining, isExceeded, ttl } = await countWrongCodes(request, { increment: !isRight });
    if (isRight ? remaining === 0 : isExceeded) throw tooManyRequests(ttl);
    return isRight;
  }

  app.get(
    '/auth/authorize',
    {
      config: { access: 'public' },
      schema: { summary: 'Start a sign-in', querystring: appRequestSchema.extend({ access_code: typed }) },
    },
    async (request, reply) => {
      const { access_code: code, ...appRequest } = request.query;
      checkRedirect(appRequest, request);
      const hasAccess = await isAccessCode(request, code);
      const values = { access_code: hasAccess ? code : '' };
      return sendPage(reply, localSignInPage({ appRequest, values, hasAccess, problems: {} }));
    },
  );

  app.post(
    '/auth/local',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Submit the local sign-in page',
        consumes: ['application/x-www-form-urlencoded'],
        body: appRequestSchema.extend({ name: typed, email: typed, access_code: typed }),
      },
    },
    async (request, reply) => {
      const values = request.body;
      const appRequest = appRequestSchema.parse(values);
      checkRedirect(appRequest, request);
      const hasAccess = await isAccessCode(request, values.access_code);
      const name = nameSchema.safeParse(values.name);
      const email = addressSchema.safeParse(values.email);
      const problems = problemsOf(name, email, hasAccess);
      if (Object.keys(problems).length > 0) {
        return sendPage(
          reply.code(hasAccess ? 400 : 403),
          localSignInPage({ appRequest, values, hasAccess, problems }),
        );
      }
      return handOver(
        reply,
        appRequest,
        await app.identity.issueIdToken({ name: name.data, email: email.data }),
      );
    },
  );
}
