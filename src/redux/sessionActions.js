import { endSession, eraseAccount, startSession, storePushToken } from '../api/account.js';
import { setToken } from '../api/client.js';
import { t } from '../i18n/index.js';
import { askForIdToken } from '../services/googleSignIn.js';
import { savedSession, thisDevice } from '../services/savedSession.js';
import { closeAccount, leaveAccount, openAccount } from './accountLifecycle.js';
import { explainFailure } from './explainFailure.js';
import { registerPush } from './reminderEffects.js';
import { deviceLimitMet, noSessionFound, startFailed } from './slices/sessionSlice.js';
import { showToast } from './slices/toastSlice.js';

/** Resolves to whether the run succeeded. The banner says why it did not. */
export const syncNow =
  () =>
  async (_, __, { scheduler }) => {
    const [run] = await Promise.allSettled([scheduler?.syncNow()]);
    return run.status === 'fulfilled';
  };

export const resumeSession = () => async (dispatch) => {
  try {
    const session = await savedSession.read();
    await dispatch(session ? openAccount(session) : noSessionFound());
  } catch (error) {
    // A keychain that cannot be read is not a sign-out.
    console.error(error);
    dispatch(startFailed());
  }
};

const enter = (session) => async (dispatch) => {
  await savedSession.write(session);
  await dispatch(resumeSession());
  await Promise.allSettled([dispatch(syncNow()), Promise.resolve(registerPush()).then(storePushToken)]);
};

function explainSignInFailure(error) {
  if (error.name === 'ApiError') return explainFailure(error);
  return t(error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'signIn.blocked' : 'signIn.failed');
}

/** Also the way out of read-only, whether as the same account or another. */
export const signIn = () => async (dispatch, _, services) => {
  try {
    const idToken = await askForIdToken();
    if (!idToken) return;
    const { token, profile, deviceLimitReached } = await startSession(idToken, await thisDevice());
    const session = { token, accountId: profile.id };
    await dispatch(services.accountId === profile.id ? closeAccount() : leaveAccount());
    if (!deviceLimitReached) return await dispatch(enter(session));
    services.limitedSession = session;
    setToken(token);
    dispatch(deviceLimitMet());
  } catch (error) {
    dispatch(showToast(explainSignInFailure(error)));
  }
};

export const deviceAdmitted = () => async (dispatch, _, services) => {
  const session = services.limitedSession;
  services.limitedSession = null;
  if (session) await dispatch(enter(session));
};

/** Gives up on signing in, and goes back to this account's read-only copy, or else to Sign-in. */
export const leaveDeviceLimit = () => async (dispatch, _, services) => {
  services.limitedSession = null;
  await Promise.allSettled([endSession()]);
  setToken(null);
  await dispatch(resumeSession());
};

/** Works offline too: the server then keeps this device listed until another signs it out. */
export const signOut =
  () =>
  async (dispatch, _, { scheduler }) => {
    await scheduler?.stop();
    await Promise.allSettled([endSession()]);
    await dispatch(leaveAccount());
  };

export const deleteAccount = () => async (dispatch) => {
  await eraseAccount();
  await dispatch(leaveAccount({ erase: true, message: t('sync.accountDeleted') }));
};
