import type {Role} from '@mmt/domain';
import {createTransport} from 'nodemailer';

export interface InviteMail {
  to: string;
  orgName: string;
  inviterName: string;
  role: Role;
  appUrl: string;
}

export interface Mailer {
  sendCode(to: string, code: string): Promise<void>;
  sendInvite(invite: InviteMail): Promise<void>;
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
  const transport = createTransport({url, ...PATIENCE});
  const send = async (address: string, subject: string, ...paragraphs: string[]): Promise<void> => {
    await transport.sendMail({
      from,
      to: {name: '', address},
      subject,
      text: paragraphs.join('\n\n'),
    });
  };
  return {
    sendCode: (to, code) =>
      send(
        to,
        'Your Machine Maintenance sign-in code',
        `Your sign-in code is ${code}`,
        'It works once, for 10 minutes. If you did not ask for it, ignore this message.',
      ),
    sendInvite: ({to, orgName, inviterName, role, appUrl}) =>
      send(
        to,
        'You are invited to Machine Maintenance',
        `${inviterName} invited you to join ${orgName} as a ${role}.`,
        `To accept, sign in with this e-mail address at ${appUrl}`,
      ),
  };
}
