import {DEVICE_TIME_HEADER, type Page, type Problem, SERVER_HEADER} from '@mmt/domain';
import axios, {type AxiosInstance, type AxiosRequestConfig, type AxiosResponse} from 'axios';

const TIMEOUT_MS = 15_000;

/** Why a call did not succeed. A status of 0 means that our server did not answer. */
export interface Failure extends Problem {
  status: number;
}

export class ApiCallError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

const NO_ANSWER: Failure = {
  status: 0,
  code: 'unreachable',
  message: 'The server can’t be reached. Check the connection and try again.',
};

const TIMED_OUT: Failure = {
  status: 0,
  code: 'timeout',
  message: 'The server took too long to answer. Try again.',
};

/** Anything thrown, in the shape that the screens show. */
export function failureOf(error: unknown): Failure {
  if (error instanceof ApiCallError) {
    return error.failure;
  }
  const {
    status = 0,
    code = 'device',
    message = 'Something went wrong.',
    reason,
    fields,
  } = error as Partial<Failure>;
  return {status, code, message, reason, fields};
}

export const failureText = (error: unknown): string => {
  const {message, reason} = failureOf(error);
  return reason ? `${message}${/[.!?]$/.test(message) ? '' : '.'} ${reason}` : message;
};

/** The sign-in is over: it expired, was revoked, or its owner was deactivated. */
export const endsSignIn = ({status, code}: Failure): boolean =>
  status === 401 || code === 'deactivated';

/** The one way to the server. */
export class ApiClient {
  private readonly axios: AxiosInstance;

  constructor(
    readonly address: string,
    readonly token?: string,
    private readonly onFailure?: (failure: Failure, call: AxiosRequestConfig) => void,
  ) {
    this.axios = axios.create({
      baseURL: address,
      timeout: TIMEOUT_MS,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
      validateStatus: null,
      transitional: {silentJSONParsing: false},
      responseType: 'json',
    });
  }

  /** Answers with the reply's body, or throws CallFailed. */
  async call<T>(call: AxiosRequestConfig): Promise<T> {
    const headers = {
      ...call.headers,
      ...(call.method && {[DEVICE_TIME_HEADER]: new Date().toISOString()}),
    };
    let failure: Failure;
    try {
      const reply = await this.axios.request({...call, headers});
      if (isOurs(reply) && reply.status < 300) {
        return reply.data as T;
      }
      failure = isOurs(reply) ? {...NO_ANSWER, ...reply.data, status: reply.status} : NO_ANSWER;
    } catch (error) {
      failure = axios.isAxiosError(error) && error.code === 'ECONNABORTED' ? TIMED_OUT : NO_ANSWER;
    }
    this.onFailure?.(failure, call);
    throw new ApiCallError(failure);
  }

  /** Every page of a list. */
  async all<T>(url: string, params: object = {}): Promise<T[]> {
    const items: T[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<T> = await this.call({url, params: {...params, limit: 200, cursor}});
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}

/** A reply that was cut off has our header but no JSON. */
const isOurs = (reply: AxiosResponse): boolean =>
  SERVER_HEADER in reply.headers &&
  (reply.status === 204 || (typeof reply.data === 'object' && reply.data !== null));
