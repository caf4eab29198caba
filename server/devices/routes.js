import { z } from 'zod';
import { requiredText } from '../../src/domain/records.js';
import { transactAs } from '../auth/sessions.js';
import { HttpError } from '../http/errors.js';
import { activeDevices, admitIfRoom, deviceLimitOf, signOutDevices } from './devices.js';

export const deviceIdSchema = requiredText(100);

const overviewSchema = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      lastSeen: z.int(),
      lastSyncedAt: z.int().nullable(),
      current: z.boolean(),
    }),
  ),
  limit: z.int(),
  deviceLimitReached: z.boolean(),
});

async function overviewFor(db, { account, device }) {
  const active = await activeDevices(db, account.id);
  const devices = active.map(({ key, ...shown }) => ({ ...shown, current: key === device.key }));
  const limit = await deviceLimitOf(db, account.id);
  return {
    devices,
    limit,
    deviceLimitReached: devices.length >= limit && !devices.some((one) => one.current),
  };
}

export default async function deviceRoutes(app) {
  app.get(
    '/devices',
    {
      config: { access: 'limited' },
      schema: { summary: 'List the active devices', response: { 200: overviewSchema } },
    },
    async (request) => {
      await app.presence.save();
      return overviewFor(app.db, request);
    },
  );

  app.post(
    '/devices/:id/signout',
    {
      config: { access: 'limited' },
      schema: {
        summary: 'Sign a device out, and activate the caller if that makes room',
        params: z.object({ id: deviceIdSchema }),
        response: { 200: overviewSchema },
      },
    },
    (request) =>
      transactAs(request, async (trx, account, device) => {
        const { id } = request.params;
        const found = await signOutDevices(trx, { accountId: account.id, id });
        if (!found) throw new HttpError(404, 'not_found', 'This account has no such device.');
        if (id !== device.id) await admitIfRoom(trx, account.id, device.key);
        return overviewFor(trx, request);
      }),
  );

  app.put(
    '/devices/current',
    {
      schema: {
        summary: "Store this device's push token",
        body: z.object({ pushToken: requiredText(500).nullable() }),
      },
    },
    async (request) => {
      await transactAs(request, (trx, account, { key }) =>
        trx.updateTable('devices').set(request.body).where('key', '=', key).execute(),
      );
      return {};
    },
  );
}
