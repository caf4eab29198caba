import { request } from './client.js';

// Every call answers with the same overview: { profile, family, invitesForMe }.

const post = (path, body) => request(path, { method: 'POST', body });
const remove = (path) => request(path, { method: 'DELETE' });

export const fetchFamily = () => request('/family');
export const sendInvite = (email) => post('/invites', { email });
export const revokeInvite = (id) => remove(`/invites/${id}`);
export const acceptInvite = (id) => post(`/invites/${id}/accept`);
export const declineInvite = (id) => post(`/invites/${id}/decline`);
export const endMembership = (userId) => remove(`/members/${userId}`);
export const transferFamily = (memberId) => post('/family/transfer', { memberId });
export const dissolveFamily = () => remove('/family');
