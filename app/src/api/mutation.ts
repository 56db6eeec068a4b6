import {KEPT_REFUSALS} from '@mmt/domain';
import type {EndpointBuilder, MutationDefinition} from '@reduxjs/toolkit/query';
import type {AxiosRequestConfig} from 'axios';
import {type ApiClient, failureOf} from './ApiClient';
import type {BaseQuery, Tag} from './plantApi';

interface MutationOptions<Result, Input> {
  query(input: Input): AxiosRequestConfig;
  invalidatesTags?: Tag[];
  /** For a create: the call that gives a record, made by a try whose reply was lost, these values. */
  correct?(made: Result, input: Input): AxiosRequestConfig;
}

/** Each sign-in's creates whose reply was lost, so that the same one from a new form makes no twin. */
const lostCreates = new WeakMap<ApiClient, Map<string, string>>();

/** Gives the tries of one write the same idempotency key until the server has answered one. */
export class RetryKeys {
  private unanswered?: {key: string; request: string};

  constructor(private readonly newId: () => string) {}

  async send<Result>(
    client: ApiClient,
    call: AxiosRequestConfig,
    correct?: (made: Result) => AxiosRequestConfig,
  ): Promise<Result> {
    const request = call.data instanceof FormData ? this.newId() : JSON.stringify(call);
    const earlier = correct || this.unanswered?.request === request ? this.unanswered : undefined;
    const lost = lostCreates.get(client) ?? new Map<string, string>();
    const key = earlier?.key ?? lost.get(request) ?? this.newId();
    lost.delete(earlier?.request ?? request);
    const edited = earlier !== undefined && earlier.request !== request;
    this.unanswered = undefined;
    let made: Result;
    try {
      made = await client.call({...call, headers: {'Idempotency-Key': key}});
    } catch (error) {
      const {status, code} = failureOf(error);
      if (!KEPT_REFUSALS.includes(status)) {
        const inDoubt = status === 0 || status >= 500;
        this.unanswered = inDoubt ? {key, request: edited ? '' : request} : earlier;
        if (inDoubt && correct && !edited) {
          lostCreates.set(client, lost.set(request, key));
        }
      } else if (edited) {
        // That refusal may have been of the earlier values.
        return this.send(client, call, correct);
      } else if (call.method === 'DELETE' && code === 'not_found') {
        return undefined as Result;
      }
      throw error;
    }
    if (edited && correct) {
      this.unanswered = {key, request: ''};
      made = await client.call(correct(made));
      this.unanswered = undefined;
    }
    return made;
  }
}

/** One try of a write, as `useWrite` makes it. */
export interface Attempt<Input> {
  input: Input;
  keys: RetryKeys;
  refreshCopies(tags: Tag[]): Promise<void>;
}

export type Mutation<Result, Input> = MutationDefinition<
  Attempt<Input>,
  BaseQuery,
  Tag,
  {result: Result},
  'calls'
>;

/** A write that takes effect once however often it is tried. Screens call it through `useWrite`. */
export const mutation = <Result, Input = void>(
  build: EndpointBuilder<BaseQuery, Tag, 'calls'>,
  {query, invalidatesTags = [], correct}: MutationOptions<Result, Input>,
): Mutation<Result, Input> =>
  build.mutation<{result: Result}, Attempt<Input>>({
    invalidatesTags,
    async queryFn({input, keys, refreshCopies}, {extra}) {
      const correction = correct && ((made: Result) => correct(made, input));
      const outcome = await keys.send(extra as ApiClient, query(input), correction).then(
        result => ({data: {result}}),
        error => ({error: failureOf(error)}),
      );
      // A refusal often means that the copy was behind.
      if ('data' in outcome || outcome.error.status !== 0) {
        await refreshCopies(invalidatesTags);
      }
      return outcome;
    },
  });
