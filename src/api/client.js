import { serverAddress } from '../config/serverAddress.js';
import { createRequest } from './request.js';

let sessionToken = null;

export const getToken = () => sessionToken;

export function setToken(token) {
  sessionToken = token;
}

export const request = createRequest({
  baseUrl: serverAddress,
  getToken,
  fetch: (...call) => fetch(...call),
});
