import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {type Channel, CHANNELS, MINUTE_MS, timePlus} from '@mmt/domain';
import {type Backend, type OrgWrite, writeOrg} from '@/db/orgContext';
import {failureOf, recordAttempt} from './channelStatus';
import {type Lane, LATEST_RETRY_MS, markFailed, markSent, postpone, removeRows} from './lanes';
import {nextStep, type OutboxStep, type Transports} from './messages';

/** How long a process that has died keeps the others from sending. */
const LEASE_MS = 10_000;

const LANES_AT_ONCE = 5;
const STOP_PATIENCE_MS = 2000;

/**
 * Empties the outbox. A row goes only once its message has been accepted, and no transaction is open
 * while a mail server or webhook is waited for.
 */
export class OutboxSender {
  private readonly id = randomUUID();
  private readonly backend: Backend;
  private readonly transports: Transports;
  private readonly sending = {
    mail: new Map<string, Promise<void>>(),
    webhook: new Map<string, Promise<void>>(),
  };
  private started = false;
  private stopped = false;
  private fault: unknown;

  constructor(backend: Backend, transports: Transports) {
    this.backend = backend;
    this.transports = transports;
  }

  /** Begins to send what is due. Call it again and again: that also keeps this process's turn. */
  async startDue(): Promise<void> {
    const {fault} = this;
    this.fault = undefined;
    if (fault) {
      throw fault;
    }
    const now = this.backend.clock().toISOString();
    if (!this.started) {
      const {db} = this.backend.engine;
      await db.updateTable('outbox').set({dueAt: now}).where('dueAt', '>', now).execute();
      this.started = true;
    }
    for (const channel of this.backend.channels ?? []) {
      await this.startLanes(channel, now);
    }
  }

  async settled(): Promise<void> {
    await Promise.all(CHANNELS.flatMap(channel => [...this.sending[channel].values()]));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await Promise.race([this.settled(), sleep(STOP_PATIENCE_MS, null, {ref: false})]);
    await this.backend.engine.db
      .updateTable('channels')
      .set({heldUntil: ''})
      .where('holder', '=', this.id)
      .execute()
      // The turn also ends by itself.
      .catch(() => {});
  }

  private async startLanes(channel: Channel, now: string): Promise<void> {
    const sending = this.sending[channel];
    // Further ahead than any retry, a time came from a wrong clock.
    const tooLate = timePlus(now, 2 * LATEST_RETRY_MS);
    const lanes = await this.backend.engine.db
      .selectFrom('outbox')
      .select(['orgId', 'channel', 'recipientId'])
      .where(eb => eb('dueAt', '<=', now).or('dueAt', '>', tooLate))
      .where('channel', '=', channel)
      .groupBy(['orgId', 'channel', 'recipientId'])
      .orderBy(eb => eb.fn.max('call'), 'desc')
      .orderBy(eb => eb.fn.min('dueAt'))
      .execute();
    const turns = new Map<string, boolean>();
    for (const lane of lanes) {
      const {orgId, recipientId} = lane;
      turns.set(orgId, turns.get(orgId) ?? (await this.takeTurn(lane, now)));
      if (turns.get(orgId) && sending.size < LANES_AT_ONCE && !sending.has(recipientId)) {
        const emptying = this.empty(lane)
          .catch(error => void (this.fault = error))
          .finally(() => sending.delete(recipientId));
        sending.set(recipientId, emptying);
      }
    }
  }

  /** Whether this is the one process that sends for an organization's channel. */
  private async takeTurn({orgId, channel}: Lane, now: string): Promise<boolean> {
    const turn = {holder: this.id, heldUntil: timePlus(now, LEASE_MS)};
    const taken = await this.backend.engine.db
      .insertInto('channels')
      .values({orgId, channel, failing: 0, ...turn})
      .onConflict(known =>
        known
          .columns(['orgId', 'channel'])
          .doUpdateSet(turn)
          .where(eb =>
            eb('channels.holder', '=', this.id)
              .or('channels.heldUntil', '<', now)
              .or('channels.heldUntil', '>', timePlus(now, MINUTE_MS)),
          ),
      )
      .returning('channel')
      .execute();
    return taken.length > 0;
  }

  private async empty(lane: Lane): Promise<void> {
    const write = <T>(work: (org: OrgWrite) => Promise<T>): Promise<T> =>
      writeOrg(this.backend, lane.orgId, work);
    while (!this.stopped) {
      const step = await write(org => this.nextMessage(org, lane));
      if (!step) {
        return;
      }
      const failure = await failureOf(step.send);
      await write(async org => {
        await (failure ? markFailed : markSent)(org, lane, step.rows);
        await recordAttempt(org, lane.channel, failure);
      });
      if (failure) {
        return;
      }
    }
  }

  private async nextMessage(
    org: OrgWrite,
    lane: Lane,
  ): Promise<Extract<OutboxStep, {type: 'send'}> | undefined> {
    const step = await nextStep(org, lane, this.transports, org.now);
    if (step?.type === 'drop') {
      await removeRows(org, lane, step.rows);
      return this.nextMessage(org, lane);
    }
    if (step?.type !== 'wait') {
      return step;
    }
    await postpone(org, lane, step.rows, step.until);
    return undefined;
  }
}
