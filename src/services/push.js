import { randomUUID } from 'expo-crypto';
import * as notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { createPhonePush } from './reminders/phonePush.js';

export const push = createPhonePush({
  notifications,
  isAndroid: Platform.OS === 'android',
  newId: randomUUID,
  t,
});
