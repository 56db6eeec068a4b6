import {DEVICE_TIME_HEADER, type Page, type Problem, SERVER_HEADER} from '@mmt/domain';
import type {AxiosError, AxiosInstance, AxiosRequestConfig, AxiosResponse} from 'axios';
import {loadAxios} from './loadAxios';

const TIMEOUT_MS = 15_000;

/** For a call that carries a file. */
export const FILE_TIMEOUT_MS = 120_000;

export interface Download {
  name: string;
  blob: Blob;
}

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

interface CallObserver {
  replied(serverTime: number, tookMs: number): void;
  failed(failure: Failure, call: AxiosRequestConfig): void;
}

/** The one way to the server. */
export class ApiClient {
  private axios?: AxiosInstance;

  constructor(
    readonly address: string,
    readonly token?: string,
    private readonly observer?: CallObserver,
  ) {}

  /** Answers with the reply's body, or throws an ApiCallError. */
  async call<T>(call: AxiosRequestConfig): Promise<T> {
    return ((await this.send(call)).data || undefined) as T;
  }

  async download(url: string, params?: object): Promise<Download> {
    const {data, headers} = await this.send({
      url,
      params,
      responseType: 'blob',
      timeout: FILE_TIMEOUT_MS,
    });
    const name = /filename="?([^";]+)/.exec(headers['content-disposition'])?.[1] ?? 'download';
    return {name, blob: data};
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

  private async createAxios(): Promise<AxiosInstance> {
    return (await loadAxios()).create({
      baseURL: this.address,
      timeout: TIMEOUT_MS,
      headers: this.token ? {Authorization: `Bearer ${this.token}`} : {},
      validateStatus: null,
      // We have no cookies, and each call would otherwise wait for the browser to look for one.
      withXSRFToken: false,
      transitional: {silentJSONParsing: false},
      responseType: 'json',
    });
  }

  private async send(call: AxiosRequestConfig): Promise<AxiosResponse> {
    const headers = {
      ...(call.method && {[DEVICE_TIME_HEADER]: new Date().toISOString()}),
      ...call.headers,
    };
    let failure = NO_ANSWER;
    try {
      this.axios ??= await this.createAxios();
      const start = performance.now();
      const reply = await this.axios.request({...call, headers});
      if (isOurs(reply)) {
        const {status, data} = reply;
        if (reply.headers.date) {
          this.observer?.replied(Date.parse(reply.headers.date), performance.now() - start);
        }
        if (status < 300) {
          return reply;
        }
        const problem = call.responseType === 'blob' ? JSON.parse(await data.text()) : data;
        failure = {...NO_ANSWER, ...problem, status};
      }
    } catch (error) {
      failure = (error as AxiosError).code === 'ECONNABORTED' ? TIMED_OUT : NO_ANSWER;
    }
    this.observer?.failed(failure, call);
    throw new ApiCallError(failure);
  }
}

/** A reply that was cut off has our header but no JSON. */
const isOurs = (reply: AxiosResponse): boolean =>
  SERVER_HEADER in reply.headers &&
  (reply.status === 204 || (typeof reply.data === 'object' && reply.data !== null));
