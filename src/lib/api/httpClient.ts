import { create as createAxios, type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

import type { Connection } from './connection';
import { convertRequestError, createTimeoutError, hasErrorCode } from './errors';
import { startIdleTimeout } from './idleTimeout';
import type { paths } from './schema';
import type { Method, PathFor, RequestOptions, ResponseOf, UploadOptions } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = ReturnType<typeof createHttpClient>;

export function createHttpClient(connection: Connection) {
  const axios = createAxios({
    baseURL: connection.baseUrl,
    // Sends genres=a&genres=b. The server would ignore the default, genres[]=a.
    paramsSerializer: { indexes: null },
  });

  /**
   * Times out when nothing has been sent for `REQUEST_TIMEOUT_MS`. Android's own timeout would also
   * end an upload that makes progress, and is reported like a lost connection.
   */
  async function send<Result>(
    { signal, onProgress, ...config }: AxiosRequestConfig & Omit<UploadOptions, 'idempotencyKey'>,
    token = connection.getToken(),
  ): Promise<Result> {
    const timeout = startIdleTimeout(REQUEST_TIMEOUT_MS, signal);
    function handleProgress({ progress = 0 }: AxiosProgressEvent) {
      timeout.restart();
      onProgress?.(Math.min(progress, 1));
    }

    try {
      const response = await axios.request<Result>({
        ...config,
        headers: { ...config.headers, ...connection.getAuthHeaders(token) },
        signal: timeout.signal,
        onUploadProgress: config.data instanceof FormData ? handleProgress : undefined,
      });
      return response.data;
    } catch (cause) {
      const hasTimedOut = timeout.signal.aborted && !signal?.aborted;
      const error = hasTimedOut ? createTimeoutError() : convertRequestError(cause);
      const isCurrentSession = token !== null && token === connection.getToken();
      if (hasTimedOut) {
        connection.emit('timeout');
      } else if (hasErrorCode(error, 'offline')) {
        connection.emit('unreachable');
      } else if (hasErrorCode(error, 'unauthenticated') && isCurrentSession) {
        connection.emit('sessionRejected');
      }
      throw error;
    } finally {
      timeout.clear();
    }
  }

  function request<M extends Method, Path extends PathFor<M>>(
    method: M,
    pathTemplate: Path,
    { path, query, body, signal, token }: RequestOptions<paths[Path][M]> = {},
  ): Promise<ResponseOf<paths[Path][M]>> {
    const url = Object.entries(path ?? {}).reduce<string>(
      (result, [name, value]) => result.replace(`{${name}}`, encodeURIComponent(String(value))),
      pathTemplate,
    );
    return send({ method, url, params: query, data: body, signal }, token);
  }

  function upload<M extends Method, Path extends PathFor<M>>(
    method: M,
    url: Path,
    form: FormData,
    { idempotencyKey, signal, onProgress }: UploadOptions = {},
  ): Promise<ResponseOf<paths[Path][M]>> {
    const headers = { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey };
    return send({ method, url, data: form, headers, signal, onProgress });
  }

  return { request, upload };
}
