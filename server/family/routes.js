import { z } from 'zod';
import { requiredText } from '../../src/domain/records.js';
import { transactAs } from '../auth/sessions.js';
import { inSnapshot } from '../db/database.js';
import { acceptInvite, declineInvite, findInvite, invite, revokeInvite } from './invites.js';
import { dissolveFamily, removeMember, transferFamily } from './membership.js';
import { inviteSchema, overviewFor, overviewSchema } from './overview.js';

const idSchema = requiredText(100);
const params = z.object({ id: idSchema });

const options = (summary, schema) => ({ schema: { summary, response: { 200: overviewSchema }, ...schema } });

/** Runs `change(trx, caller, value)` under the household's lock and answers with the family as it is then. */
const applying = (request, change, value, alsoLock) =>
  transactAs(
    request,
    async (trx, account, device) => {
      const now = request.server.now();
      const result = await change(trx, { account, device, now }, value);
      return { ...result, ...(await overviewFor(trx, account.id, now)) };
    },
    alsoLock,
  );

/** An invitee changes a household that is not yet theirs, so its owner's is locked too. */
const answering = (change) => async (request) => {
  const found = await findInvite(request.server.db, request.params.id);
  return applying(request, change, request.params.id, found && [found.ownerId]);
};

export default async function familyRoutes(app) {
  app.get('/family', options("The caller's family, and the invites addressed to them"), (request) =>
    inSnapshot(app.db, (trx) => overviewFor(trx, request.account.id, app.now())),
  );

  app.delete('/family', options('Dissolve the family'), (request) => applying(request, dissolveFamily));

  app.post(
    '/family/transfer',
    options('Hand the family and its shared spaces to a member', { body: z.object({ memberId: idSchema }) }),
    (request) => applying(request, transferFamily, request.body.memberId),
  );

  app.delete('/members/:id', options('Remove a member, or leave', { params }), (request) =>
    applying(request, removeMember, request.params.id),
  );

  app.post(
    '/invites',
    options('Invite someone by e-mail address', {
      body: z.object({ email: z.string() }),
      response: { 201: overviewSchema.extend(inviteSchema.shape) },
    }),
    async (request, reply) => reply.code(201).send(await applying(request, invite, request.body.email)),
  );

  app.delete('/invites/:id', options('Revoke an invite', { params }), (request) =>
    applying(request, revokeInvite, request.params.id),
  );

  app.post('/invites/:id/accept', options('Accept an invite', { params }), answering(acceptInvite));

  app.post('/invites/:id/decline', options('Decline an invite', { params }), answering(declineInvite));
}
