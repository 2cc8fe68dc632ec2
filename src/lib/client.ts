import axios, { AxiosError, HttpStatusCode, isAxiosError, isCancel } from 'axios';
import * as v from 'valibot';

import { i18n } from '../i18n';
import { useConnectivityStore } from '../stores/connectivity';
import { endSession, replaceToken, useSessionStore } from '../stores/session';
import { showToast } from '../stores/toast';
import { ApiError, ConnectionError, hasErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;
const BEARER_PREFIX = 'Bearer ';

/** What a proxy answers for a server that is down. */
const GATEWAY_STATUSES: readonly number[] = [
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
];

const errorObjectSchema = v.object({
  code: v.string(),
  message: v.string(),
  cause: v.optional(v.string()),
});

/** With `responseType: 'text'`, axios leaves an error's JSON unparsed. */
const errorBodySchema = v.union([
  errorObjectSchema,
  v.pipe(v.string(), v.parseJson(), errorObjectSchema),
]);

/** A failed request rejects with an `ApiError` or a `ConnectionError`, unless it was cancelled. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

// Synchronous, so that a request carries the token of the account that made it.
apiClient.interceptors.request.use(
  request => {
    const { token } = useSessionStore.getState();
    if (token) {
      request.headers.setAuthorization(BEARER_PREFIX + token);
    }
    request.headers.set('Accept-Language', i18n.language);
    return request;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(
  response => {
    useConnectivityStore.setState({ isServerReachable: true });
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const requestError = convertAxiosError(error);
    useConnectivityStore.setState({ isServerReachable: requestError instanceof ApiError });
    if (error.response?.status === HttpStatusCode.Unauthorized) {
      const rejectedToken = String(error.config?.headers.Authorization).replace(BEARER_PREFIX, '');
      discardToken(rejectedToken, requestError);
    }
    throw requestError;
  },
);

/** A deletion is reported here when its own reply was lost, or when another phone requested it. */
function discardToken(rejectedToken: string, error: Error) {
  const isCurrentToken = useSessionStore.getState().token === rejectedToken;
  if (isCurrentToken && hasErrorCode(error, 'account_deleted')) {
    endSession();
    showToast({ message: error.message, tone: 'info' });
  } else {
    replaceToken(rejectedToken, null);
  }
}

function convertAxiosError({ response, code }: AxiosError): ApiError | ConnectionError {
  if (!response) {
    return new ConnectionError({ isTimeout: code === AxiosError.ETIMEDOUT });
  }
  const body = v.safeParse(errorBodySchema, response.data);
  if (body.success) {
    return new ApiError(response.status, body.output);
  }
  if (GATEWAY_STATUSES.includes(response.status)) {
    return new ConnectionError({ isTimeout: false });
  }
  return new ApiError(response.status, {
    code: 'unexpected_reply',
    message: i18n.t('errors.unexpected'),
  });
}
