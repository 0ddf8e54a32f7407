import { errorBodySchema, type ErrorBody } from '@billetwise/core';
import axios, { type AxiosResponse } from 'axios';
import type * as z from 'zod';

const TIMEOUT_MS = 20_000;

export type ApiFailure =
  | ({ ok: false; kind: 'refused'; status: number } & ErrorBody)
  | { ok: false; kind: 'unreachable' | 'cancelled'; message: string };

export type ApiResult<T> = { ok: true; data: T } | ApiFailure;

interface ApiRequest<T> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** What the answer must be. A 204 is `undefined`, so a route that may give one needs `.optional()`. */
  schema: z.ZodType<T>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface Api {
  /** Never throws. */
  request<T>(request: ApiRequest<T>): Promise<ApiResult<T>>;
}

interface ApiOptions {
  baseUrl: string;
  token?: string;
  onUnauthorised?: () => void;
  timeoutMs?: number;
}

export const UNREACHABLE: ApiFailure = {
  ok: false,
  kind: 'unreachable',
  message: 'Could not reach the server. Check your connection.',
};

const NOT_THE_API: ApiFailure = {
  ok: false,
  kind: 'unreachable',
  message: 'Could not reach the server. If this Wi-Fi has a login page, sign in to it first.',
};

/** Only the API's own JSON or a 204 is an answer: a Wi-Fi login page also says 200, and a proxy 401 or 404. */
function readAnswer<T>({ status, data }: AxiosResponse<unknown>, schema: z.ZodType<T>): ApiResult<T> {
  if (status >= 200 && status < 300) {
    const answer = schema.safeParse(status === 204 ? undefined : data);
    return answer.success ? { ok: true, data: answer.data } : NOT_THE_API;
  }
  const refusal = errorBodySchema.safeParse(data);
  return refusal.success ? { ok: false, kind: 'refused', status, ...refusal.data } : UNREACHABLE;
}

export function createApi({ baseUrl, token, onUnauthorised, timeoutMs = TIMEOUT_MS }: ApiOptions): Api {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
  return {
    async request({ method, path, schema, query, body, headers, signal, timeoutMs: timeout }) {
      let response: AxiosResponse<unknown>;
      try {
        response = await http.request({ method, url: path, params: query, data: body, headers, signal, timeout });
      } catch (error) {
        return axios.isCancel(error) ? { ok: false, kind: 'cancelled', message: 'Cancelled.' } : UNREACHABLE;
      }
      const result = readAnswer(response, schema);
      if (refusedWith(result, 401)) onUnauthorised?.();
      return result;
    },
  };
}

export function refusedWith(result: ApiResult<unknown>, ...statuses: number[]): boolean {
  return !result.ok && result.kind === 'refused' && statuses.includes(result.status);
}
