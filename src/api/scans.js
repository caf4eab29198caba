import { request } from './client.js';
import { uploadPhoto } from './media.js';

const SCAN_TIMEOUT_MS = 60_000;

/** Resolves to `{ status, suggestions }`. The server deletes the image once it has read it. */
export async function scanImage(bytes, { locale, today }) {
  const imageHandle = await uploadPhoto(bytes);
  return request('/scans', {
    method: 'POST',
    body: { imageHandle, locale, today },
    timeoutMs: SCAN_TIMEOUT_MS,
  });
}
