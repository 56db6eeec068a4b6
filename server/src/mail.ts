import type {Role} from '@mmt/domain';

export interface InviteMail extends Pick<Mail, 'to' | 'id'> {
  orgName: string;
  inviterName: string;
  role: Role;
  appUrl: string;
}

/** Plain text, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  /** The same each time that the same mail is tried. */
  id?: string;
}

export interface Mailer {
  sendCode(to: string, code: string): Promise<void>;
  sendInvite(invite: InviteMail): Promise<void>;
  /** Absent where there is no mail server. */
  send?(mail: Mail): Promise<void>;
}

export const consoleMailer: Mailer = {
  async sendCode(to, code) {
    process.stdout.write(`Sign-in code for ${to}: ${code}\n`);
  },
  async sendInvite() {},
};

/** Short enough that the app, which waits 15 s, gets to show why no code came. */
const PATIENCE = {connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000};

export function smtpMailer(url: string, from: string): Mailer {
  const transport = import('nodemailer').then(({createTransport}) =>
    createTransport({url, ...PATIENCE}),
  );
  const send = async ({to, subject, paragraphs, id}: Mail): Promise<void> => {
    await (
      await transport
    ).sendMail({
      from,
      to: {name: '', address: to},
      subject,
      text: paragraphs.join('\n\n'),
      messageId: id && `<${id}@machine-maintenance>`,
      // Keeps out-of-office replies away.
      headers: {'Auto-Submitted': 'auto-generated'},
    });
  };
  return {
    send,
    sendCode: (to, code) =>
      send({
        to,
        subject: 'Your Machine Maintenance sign-in code',
        paragraphs: [
          `Your sign-in code is ${code}`,
          'It works once, for 10 minutes. If you did not ask for it, ignore this message.',
        ],
      }),
    sendInvite: ({to, id, orgName, inviterName, role, appUrl}) =>
      send({
        to,
        id,
        subject: 'You are invited to Machine Maintenance',
        paragraphs: [
          `${inviterName} invited you to join ${orgName} as a ${role}.`,
          `To accept, sign in with this e-mail address at ${appUrl}`,
        ],
      }),
  };
}
