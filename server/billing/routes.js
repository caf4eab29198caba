import { z } from 'zod';
import { loadAccount, profileOf, profileSchema } from '../accounts/accounts.js';
import { transactAs } from '../auth/sessions.js';
import { admitIfRoom } from '../devices/devices.js';
import { membersOf, settle } from '../family/membership.js';
import { HttpError } from '../http/errors.js';

// A device past the limit may change plan, which is one of its two ways in.
const config = { access: 'limited' };

const tierSchema = profileSchema.shape.tier;
const periodSchema = z.enum(['monthly', 'yearly']).nullable();

const planSchema = z
  .object({ tier: tierSchema, period: periodSchema.default(null) })
  .refine(({ tier, period }) => tier === 'free' || period, {
    path: ['period'],
    error: 'A paid plan needs a period.',
  });

async function changePlan(trx, { account, device, now }, { tier, period }) {
  await trx
    .updateTable('accounts')
    .set({ tier, planPeriod: tier === 'free' ? null : period })
    .where('id', '=', account.id)
    .execute();
  const isOwner = account.familyOwnerId === account.id;
  await settle(trx, isOwner ? await membersOf(trx, account.familyId) : [account], { device, now });
  const isActive = await admitIfRoom(trx, account.id, device.key);
  return { profile: profileOf(await loadAccount(trx, account.id)), deviceLimitReached: !isActive };
}

export default async function billingRoutes(app) {
  app.get(
    '/billing',
    {
      config,
      schema: {
        summary: "The caller's own plan",
        response: { 200: z.object({ tier: tierSchema, period: periodSchema, grantsEnabled: z.boolean() }) },
      },
    },
    async ({ account }) => ({
      tier: account.tier,
      period: account.planPeriod,
      grantsEnabled: app.config.grantPlans,
    }),
  );

  app.put(
    '/billing',
    {
      config,
      schema: {
        summary: 'Change plan; nothing is charged',
        body: planSchema,
        response: { 200: z.object({ profile: profileSchema, deviceLimitReached: z.boolean() }) },
      },
    },
    async (request) => {
      if (request.body.tier !== 'free' && !app.config.grantPlans) {
        throw new HttpError(403, 'grants_off', 'This server does not offer paid plans.');
      }
      return transactAs(request, (trx, account, device) =>
        changePlan(trx, { account, device, now: app.now() }, request.body),
      );
    },
  );
}
