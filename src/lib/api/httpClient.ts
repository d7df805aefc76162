import { create as createAxios, type AxiosRequestConfig } from 'axios';

import type { Connection } from './connection';
import { convertRequestError, createOfflineError, hasErrorCode } from './errors';
import type { paths } from './schema';
import type { Method, PathFor, RequestOptions, ResponseOf, UploadOptions } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = ReturnType<typeof createHttpClient>;

export function createHttpClient(connection: Connection) {
  const axios = createAxios({
    baseURL: connection.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Sends genres=a&genres=b. The server would ignore the default, genres[]=a.
    paramsSerializer: { indexes: null },
  });

  async function send<Result>(
    config: AxiosRequestConfig,
    token = connection.getToken(),
  ): Promise<Result> {
    try {
      const headers = { ...config.headers, ...connection.getAuthHeaders(token) };
      return (await axios.request<Result>({ ...config, headers })).data;
    } catch (cause) {
      const error = convertRequestError(cause);
      const isCurrentSession = token !== null && token === connection.getToken();
      if (hasErrorCode(error, 'offline')) {
        connection.emit('unreachable');
      } else if (hasErrorCode(error, 'unauthenticated') && isCurrentSession) {
        connection.emit('sessionRejected');
      }
      throw error;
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

  /** Times out when progress stops, because a whole upload can take longer on a poor signal. */
  async function upload<M extends Method, Path extends PathFor<M>>(
    method: M,
    url: Path,
    form: FormData,
    { idempotencyKey, signal, onProgress }: UploadOptions = {},
  ): Promise<ResponseOf<paths[Path][M]>> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let stallTimer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }
    try {
      return await send({
        method,
        url,
        data: form,
        headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abort, REQUEST_TIMEOUT_MS);
          onProgress?.(Math.min(progress, 1));
        },
      });
    } catch (error) {
      const hasStalled = hasErrorCode(error, 'cancelled') && !signal?.aborted;
      throw hasStalled ? createOfflineError() : error;
    } finally {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abort);
    }
  }

  return { request, upload };
}
