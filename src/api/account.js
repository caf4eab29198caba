import { request } from './client.js';

export const startSession = (idToken, device) =>
  request('/auth/google', { method: 'POST', body: { idToken, device } });

export const endSession = () => request('/auth/signout', { method: 'POST' });

export const storePushToken = (pushToken) =>
  request('/devices/current', { method: 'PUT', body: { pushToken } });

export const eraseAccount = () => request('/account', { method: 'DELETE' });
