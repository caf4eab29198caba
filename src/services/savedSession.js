import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { secrets } from './secrets';

export const savedSession = {
  read: async () => JSON.parse(await secrets.get('session')),
  write: ({ token, accountId }) => secrets.set('session', JSON.stringify({ token, accountId })),
  clear: () => secrets.remove('session'),
};

/** The id lasts, so that signing in again here never counts as a second device. */
export async function thisDevice() {
  const id = (await secrets.get('device')) ?? randomUUID();
  await secrets.set('device', id);
  return { id, name: Constants.deviceName || Platform.OS };
}
