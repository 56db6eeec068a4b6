import type pg from 'pg';
import type {Statement} from './prepared';

/**
 * One PostgreSQL transaction that waits only for the replies that its caller needs. It sends the rest
 * and goes on, and PostgreSQL runs them in the order that they were given.
 * After a failure it runs none and commits nothing, so the failure can be reported late.
 */
export class Pipeline {
  private readonly client: pg.PoolClient;
  private failure: Error | undefined;
  private ended = false;

  constructor(client: pg.PoolClient, begin: string) {
    this.client = client;
    this.send({text: begin});
  }

  async run(statement: Statement): Promise<pg.QueryResult | undefined> {
    if (this.ended) {
      throw new Error('The transaction has ended.');
    }
    const reply = this.send(queryOf(statement));
    const result = statement.unheeded ? undefined : await reply;
    this.assertSuccess();
    return result;
  }

  async commit(): Promise<void> {
    await this.end('commit');
    this.assertSuccess();
  }

  /** It never fails, since a transaction on a lost connection is rolled back too. */
  rollback(): Promise<void> {
    return this.end('rollback');
  }

  private async end(text: string): Promise<void> {
    this.ended = true;
    await this.send({text});
    // Given a failure, the pool closes the connection, which may be in any state.
    this.client.release(this.failure);
  }

  /** Throws the first failure, of which any later ones are only the result. */
  private assertSuccess(): void {
    if (this.failure) {
      throw this.failure;
    }
  }

  private send(query: pg.QueryConfig): Promise<pg.QueryResult | undefined> {
    return this.client.query(query).catch(error => {
      this.failure ??= error;
      return undefined;
    });
  }
}

export const queryOf = ({sql, parameters, name}: Statement): pg.QueryConfig => ({
  text: sql,
  values: parameters as unknown[],
  name,
});
