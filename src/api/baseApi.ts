import { createAction } from '@reduxjs/toolkit';
import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn, FetchArgs, FetchBaseQueryError } from '@reduxjs/toolkit/query/react';

import type { Services } from '../services/types';
import { getErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

/** The server refused the current token with a 401. */
export const tokenRefused = createAction<{ code: string }>('api/tokenRefused');

/** The part of the store that requests read. This layer cannot import the store's own types. */
interface SessionState {
  session: { account: { token: string } | null };
}

function getToken(state: unknown): string | undefined {
  return (state as SessionState).session.account?.token;
}

const sendRequest: BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError> = async (
  args,
  queryApi,
  extraOptions,
) => {
  const services = queryApi.extra as Services;
  const token = getToken(queryApi.getState());
  const query = fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  const result = await query(args, queryApi, extraOptions);

  const isCurrentToken = token !== undefined && token === getToken(queryApi.getState());
  if (result.error?.status === 401 && isCurrentToken) {
    queryApi.dispatch(tokenRefused({ code: getErrorCode(result.error) }));
  }
  return result;
};

/** The generated client injects its endpoints here. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
