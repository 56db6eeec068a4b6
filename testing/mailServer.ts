import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {type ParsedMail, simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {eventually} from './serverProcess';

export type ReceivedMail = ParsedMail & {rcpt: string[]; arrivedAt: number};

const CODE = /code is (\d{6})/;

/** A real SMTP server on loopback, which a test can break and mend. */
export class TestMailServer {
  readonly received: ReceivedMail[] = [];
  /** With `swallow`, it takes the whole mail and then reports a failure. */
  mode: 'accept' | 'refuse' | 'hang' | 'swallow' = 'accept';
  /** How many mails it has left without an answer. */
  hanging = 0;
  private port = 0;
  private server?: SMTPServer;

  get env(): {SMTP_URL: string; MAIL_FROM: string} {
    return {SMTP_URL: `smtp://127.0.0.1:${this.port}`, MAIL_FROM: 'plant@example.com'};
  }

  /** On the port that it had before, if any. */
  async start(): Promise<this> {
    this.server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 50,
      onRcptTo: (_address, _session, done) =>
        this.mode === 'hang'
          ? void this.hanging++
          : done(this.mode === 'refuse' ? new Error('Mailbox busy') : null),
      onData: async (stream, {envelope}, done) => {
        const rcpt = envelope.rcptTo.map(({address}) => address);
        this.received.push({...(await simpleParser(stream)), rcpt, arrivedAt: performance.now()});
        done(this.mode === 'swallow' ? new Error('Try again') : null);
      },
    });
    // A sender that is killed resets its connections.
    this.server.on('error', () => {});
    const socket = this.server.listen(this.port, '127.0.0.1');
    await once(socket, 'listening');
    this.port = (socket.address() as AddressInfo).port;
    return this;
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.server?.close(() => resolve()));
  }

  /** Someone's mail, without sign-in codes and invites. */
  to({email}: {email: string}): ReceivedMail[] {
    return this.received.filter(
      ({rcpt, subject = ''}) => rcpt.includes(email) && !/sign-in code|are invited/.test(subject),
    );
  }

  /** Waits for a sign-in code, and takes its mail away. */
  readonly codeFor = (email: string): Promise<string> =>
    eventually(`a sign-in code for ${email}`, () => {
      const place = this.received.findLastIndex(
        ({rcpt, text = ''}) => rcpt.includes(email) && CODE.test(text),
      );
      return place >= 0 && CODE.exec(this.received.splice(place, 1)[0]?.text ?? '')?.[1];
    });
}
