import {newId} from '../device/ids';
import {failureOf, type Http} from './Http';

/** Writes one kind of record. A form keeps one of these for as long as it is open. */
export class RecordWriter<Saved extends {id: string}, Patch extends object> {
  private readonly key = newId();
  private inDoubt = false;

  constructor(
    private readonly http: Http,
    private readonly url: string,
  ) {}

  /** Makes one record however often it is retried, and with the values of the last try. */
  async create(data: Patch): Promise<Saved> {
    const headers = {'Idempotency-Key': this.key};
    try {
      const saved = await this.http.call<Saved>({method: 'POST', url: this.url, headers, data});
      // The answer may be that of an earlier try, which arrived although its reply did not.
      return this.inDoubt ? await this.change(saved.id, data) : saved;
    } catch (error) {
      const {status} = failureOf(error);
      this.inDoubt ||= status === 0 || status >= 500;
      throw error;
    }
  }

  change(id: string, data: Patch): Promise<Saved> {
    return this.http.call({method: 'PATCH', url: `${this.url}/${id}`, data});
  }

  /** Answers with the record if the server kept it in some form. One that is gone counts as done. */
  async remove(id: string): Promise<Saved | undefined> {
    try {
      return (
        (await this.http.call<Saved>({method: 'DELETE', url: `${this.url}/${id}`})) || undefined
      );
    } catch (error) {
      if (failureOf(error).code !== 'not_found') {
        throw error;
      }
    }
  }
}
