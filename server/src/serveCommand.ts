import type {AddressInfo} from 'node:net';
import {networkInterfaces} from 'node:os';
import {fileURLToPath} from 'node:url';
import {launch} from './launch';
import {readSettings, type Settings} from './settings';

function greeting({address, port}: AddressInfo, settings: Settings): string[] {
  const urlOf = (host: string): string =>
    `${settings.TLS_CERT ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const everywhere = address === '0.0.0.0' || address === '::';
  const lines = [`Machine Maintenance is running at ${urlOf(everywhere ? '127.0.0.1' : address)}`];
  if (everywhere) {
    const cards = Object.values(networkInterfaces()).flatMap(card => card ?? []);
    const reachable = cards.filter(card => card.family === 'IPv4' && !card.internal);
    lines.push(...reachable.map(card => `On the plant's network: ${urlOf(card.address)}`));
  } else if (/^(127\.|::1$)/.test(address)) {
    lines.push(
      "Only this computer can reach it. To open it to the plant's network, set HOST=0.0.0.0.",
    );
  }
  return settings.SMTP_URL ? lines : [...lines, 'Sign-in codes appear here until SMTP_URL is set.'];
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const listening = await launch(settings, {
    webDir: fileURLToPath(new URL('../web', import.meta.url)),
    workerDir: new URL('.', import.meta.url),
  });
  console.log(greeting(listening, settings).join('\n'));
}
