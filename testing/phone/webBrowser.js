export const maybeCompleteAuthSession = () => ({ type: 'failed', message: 'Not supported on this platform' });

/** Follows the sign-in page's redirect back to the app, as a person who agrees would. */
export const openAuthSessionAsync = jest.fn(async (url) => {
  const response = await fetch(url, { redirect: 'manual' });
  return { type: 'success', url: response.headers.get('location') };
});
