import { request } from './client.js';

export const fetchPlan = () => request('/billing');

export const reportPlan = (tier, period) => request('/billing', { method: 'PUT', body: { tier, period } });
