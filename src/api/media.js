import { serverAddress } from '../config/serverAddress.js';
import { getToken, request } from './client.js';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Resolves to the photo's handle. */
export async function uploadPhoto(bytes) {
  const { handle } = await request('/media', {
    method: 'POST',
    body: bytes,
    contentType: 'image/jpeg',
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  return handle;
}

/** What expo-image needs to fetch a photo. */
export const photoSource = (handle) => ({
  uri: `${serverAddress}/media/${encodeURIComponent(handle)}`,
  headers: { authorization: `Bearer ${getToken()}` },
});
