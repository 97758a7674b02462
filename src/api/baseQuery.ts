import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { AxiosError, isAxiosError } from 'axios';

import type { Services } from '../services';
import { selectIsOffline, setOffline } from '../store/connectivitySlice';
import { expireSession, selectToken } from '../store/sessionSlice';
import { type ApiError, type ApiErrorCode, getErrorCode } from './errors';

const GATEWAY_STATUSES = [502, 503, 504];

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  /** Defaults to JSON. Android rejects a FormData body that has another type. */
  contentType?: string;
  params?: Record<string, unknown>;
  /** Overrides the client's timeout, for uploads. */
  timeoutMs?: number;
}

// RootState is derived from the API, so it cannot be named here.
type RequiredState = Parameters<typeof selectToken>[0] &
  Parameters<typeof selectIsOffline>[0];

function classifyError(error: AxiosError, elapsedMs: number): ApiErrorCode {
  if (error.code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  if (error.code === AxiosError.ERR_NETWORK) {
    // React Native on Android reports a timeout as a network error.
    return elapsedMs >= (error.config?.timeout ?? Infinity)
      ? 'timeout'
      : 'offline';
  }
  const code = getErrorCode(error.response?.data);
  // A proxy answers without an error code when the API behind it is down.
  const isGatewayError = GATEWAY_STATUSES.includes(error.response?.status ?? 0);
  return code === 'unexpected' && isGatewayError ? 'offline' : code;
}

export const sendApiRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError
> = async (
  { url, method, body, contentType, params, timeoutMs },
  { dispatch, getState, extra, signal },
) => {
  const readState = () => getState() as RequiredState;
  const token = selectToken(readState());
  const startedAtMs = Date.now();

  function updateConnectivity(isOffline: boolean) {
    if (selectIsOffline(readState()) !== isOffline) {
      dispatch(setOffline(isOffline));
    }
  }

  try {
    const response = await (extra as Services).httpClient.request({
      url,
      method,
      params,
      signal,
      data: body,
      timeout: timeoutMs,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Content-Type': contentType,
      },
    });
    updateConnectivity(false);
    return { data: response.data ?? null };
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const code = classifyError(error, Date.now() - startedAtMs);
    if (error.response || code === 'offline') {
      updateConnectivity(code === 'offline');
    }
    // A late 401 for an earlier token must not end the current session.
    if (
      error.response?.status === 401 &&
      token &&
      token === selectToken(readState())
    ) {
      dispatch(expireSession());
    }
    return { error: { code } };
  }
};
