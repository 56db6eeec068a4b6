import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

export interface ReceivedWebhook {
  headers: Record<string, string>;
  body: string;
  status: number | 'hang';
}

/** A plant's own webhook on loopback, which a test can break and mend. */
export class TestWebhookReceiver {
  readonly received: ReceivedWebhook[] = [];
  readonly key = randomBytes(32);
  answer: (body: string) => ReceivedWebhook['status'] = () => 204;
  private readonly server = createServer(async (request, response) => {
    const body = await text(request);
    const status = this.answer(body);
    this.received.push({headers: request.headers as Record<string, string>, body, status});
    if (status !== 'hang') {
      response.writeHead(status).end();
    }
  });

  get env(): {WEBHOOK_URL: string; WEBHOOK_SECRET: string} {
    return {
      WEBHOOK_URL: `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/pager`,
      WEBHOOK_SECRET: `whsec_${this.key.toString('base64')}`,
    };
  }

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  /** What it has accepted for someone. */
  to({id}: {id: string}): ReceivedWebhook[] {
    return this.received.filter(
      ({body, status}) => status === 204 && JSON.parse(body).data.recipient.id === id,
    );
  }
}
