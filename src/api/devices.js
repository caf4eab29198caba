import { request } from './client.js';

// Both answer with { devices, limit, deviceLimitReached }.
export const listDevices = () => request('/devices');

export const signOutDevice = (id) =>
  request(`/devices/${encodeURIComponent(id)}/signout`, { method: 'POST' });
