import { transactAs } from '../auth/sessions.js';
import { deleteAccount } from './deleteAccount.js';

export default async function accountRoutes(app) {
  app.delete(
    '/account',
    { schema: { summary: 'Delete the account with its spaces, photos and memberships' } },
    async (request) => {
      await transactAs(request, (trx, account) => deleteAccount(trx, account));
      return {};
    },
  );
}
