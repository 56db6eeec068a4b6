#!/usr/bin/env node
import {fileURLToPath} from 'node:url';
import {Command} from 'commander';
import {version} from '../../package.json';
import {keepHeapSmall} from './smallHeap';

keepHeapSmall();

// Each command loads only what it needs, and only now that the heap is held small.
const serving = () => import('./serveCommand');
const backups = () => import('./backup/backupCommands');

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT, HOST           where to listen (8080, 127.0.0.1)
  DATA_DIR             the embedded database and the photos (./data)
  DATABASE_URL         PostgreSQL in place of the embedded database
  SMTP_URL, MAIL_FROM  the plant's mail server; without it, sign-in codes are printed
  PUBLIC_URL           the start of links in mail and on posters (where a manager opens the app)
  NEW_ORGANIZATIONS    open or closed (closed with SMTP_URL, else open)
  WEBHOOK_URL, WEBHOOK_SECRET
                       where every notification is also posted, and what signs it
  TLS_CERT, TLS_KEY    PEM files, to serve HTTPS
  LOG_LEVEL            debug, info, warn, error or silent (info)
  RATE_LIMIT           requests a minute for each person (200000)

Examples:
  machine-maintenance serve
  HOST=0.0.0.0 DATA_DIR=/var/lib/maintenance machine-maintenance serve
  DATA_DIR=/var/lib/maintenance machine-maintenance backup monday.tar.gz

The first person to sign in creates the organization and invites the rest.
The manual is in ${fileURLToPath(new URL('../../docs', import.meta.url))}`;

const program = new Command('machine-maintenance')
  .description('Raise, assign and resolve machine maintenance work')
  .version(version)
  .showHelpAfterError('Add --help to see the commands and settings.')
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await serving()).serve());

program
  .command('backup')
  .description('save the embedded database and the photos as one file, even while serving')
  .argument('<file>', 'the new file, such as maintenance-2027-03-01.tar.gz')
  .action(async (file: string) => (await backups()).backUp(file));

program
  .command('restore')
  .description('fill an empty DATA_DIR from a backup')
  .argument('<file>', 'a file that backup wrote')
  .action(async (file: string) => (await backups()).restore(file));

program
  .command('after-restore')
  .description('after pg_restore or any copy of your own: sign everyone out, and renew the devices')
  .action(async () => (await backups()).afterRestore());

await program.parseAsync().catch(async error => (await import('./settings')).failToStart(error));
