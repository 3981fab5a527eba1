import { toApiError, type ApiError } from '@/services/api/errors';
import { api, type ChangePasswordApiArg, type SignInApiArg, type Tokens } from '@/services/api/generated';
import { sessionEnded } from '@/store/actions';
import type { AppThunk } from '@/store/createStore';
import { startMutation, startQuery, type RequestResult } from '@/store/requests';
import { passwordChanged, sessionStarted } from './sessionSlice';

function startHttpSession(request: AppThunk<Promise<RequestResult<Tokens>>>): AppThunk<Promise<ApiError | undefined>> {
  return (dispatch, _getState, { http }) => {
    async function requestTokens(): Promise<Tokens> {
      const { data, error } = await dispatch(request);
      if (error) throw error;
      return data;
    }
    return http.startSession(requestTokens).then(() => undefined, toApiError);
  };
}

export function signIn(credentials: SignInApiArg['body']): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, _getState, { http, flushSlice }) => {
    const signInError = await dispatch(startHttpSession(startMutation(api.endpoints.signIn, { body: credentials })));
    if (signInError) return signInError;

    const { data: profile = null, error } = await dispatch(startQuery(api.endpoints.getProfile, undefined));
    if (error && error.code !== 'PROFILE_NOT_FOUND') {
      await dispatch(signOut());
      return error;
    }
    dispatch(sessionStarted({ accountId: http.getAccountId() ?? null, profile }));
    // After a failed write the session still works, and the user signs in again after the next restart.
    await flushSlice('session').catch(() => undefined);
    return undefined;
  };
}

export function changePassword(body: ChangePasswordApiArg['body']): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch) => {
    const error = await dispatch(startHttpSession(startMutation(api.endpoints.changePassword, { body })));
    if (!error) dispatch(passwordChanged());
    return error;
  };
}

/** Clears the tokens and everything that was downloaded. Queued items, their photos and drafts stay for their owner. */
export function signOut({ hasExpired = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, device, flushSlice }) => {
    const tokenRemoval = http.endSession();
    dispatch(sessionEnded({ hasExpired }));
    dispatch(api.util.resetApiState());
    await Promise.allSettled([tokenRemoval, device.clearDownloads(), flushSlice('cache')]);
  };
}

/** Resumes the stored session only if the tokens and the cached profile belong to the same account. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    await http.restoreSession();
    const { accountId } = getState().session;
    if (!accountId || http.getAccountId() !== accountId) await dispatch(signOut({ hasExpired: accountId !== null }));
  };
}
