import {KEPT_REFUSALS} from '@mmt/domain';
import {newId} from '@/device/ids';
import {failureOf, type ApiClient} from './ApiClient';

/** The server repeats such a refusal for as long as the key is the same, so it ends the key's use. */
export const isKeptRefusal = (error: unknown): boolean =>
  KEPT_REFUSALS.includes(failureOf(error).status);

/** Writes one kind of record. A form keeps one of these for as long as it is open. */
export class RecordWriter<Saved extends {id: string}, Patch extends object> {
  private key = newId();
  private inDoubt = false;

  constructor(
    private readonly client: ApiClient,
    private readonly url: string,
  ) {}

  /** Makes one record however often it is retried, and with the values of the last try. */
  async create(data: Patch): Promise<Saved> {
    // After a try whose reply was lost, the answer may be that try's, and about its values.
    const {key, inDoubt} = this;
    const headers = {'Idempotency-Key': key};
    let saved: Saved;
    try {
      saved = await this.client.call({method: 'POST', url: this.url, headers, data});
    } catch (error) {
      const {status} = failureOf(error);
      if (!isKeptRefusal(error)) {
        this.inDoubt ||= status === 0 || status >= 500;
        throw error;
      }
      this.key = newId();
      this.inDoubt = false;
      if (inDoubt) {
        return this.create(data);
      }
      throw error;
    }
    return inDoubt ? this.change(saved.id, data) : saved;
  }

  change(id: string, data: Patch): Promise<Saved> {
    return this.client.call({method: 'PATCH', url: `${this.url}/${id}`, data});
  }

  /** Answers with the record if the server kept it in some form. One that is gone counts as done. */
  async remove(id: string): Promise<Saved | undefined> {
    try {
      return (
        (await this.client.call<Saved>({method: 'DELETE', url: `${this.url}/${id}`})) || undefined
      );
    } catch (error) {
      if (failureOf(error).code !== 'not_found') {
        throw error;
      }
    }
  }
}
