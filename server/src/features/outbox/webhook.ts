import {Webhook} from 'standardwebhooks';
import {StartupError} from '@/settings';

const TIMEOUT_MS = 10_000;

export interface WebhookEvent {
  type: 'notification' | 'test';
  timestamp: string;
  data: object;
}

/** It rejects unless the receiver answers 2xx. `id` is the same each time that an event is tried. */
export type PostWebhook = (id: string, event: WebhookEvent) => Promise<void>;

function signerOf(secret: string): Webhook {
  try {
    return new Webhook(secret);
  } catch {
    throw new StartupError(
      'WEBHOOK_SECRET must be set along with WEBHOOK_URL, to whsec_ and a key in base64, such as `openssl rand -base64 32` prints.',
    );
  }
}

export function webhookPoster(address: string, secret = ''): PostWebhook {
  const signer = signerOf(secret);
  // fetch refuses an address with a password in it, and would quote it in its error.
  const {origin, pathname, search, username, password} = new URL(address);
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  return async (id, event) => {
    const body = JSON.stringify(event);
    const now = new Date();
    const response = await fetch(origin + pathname + search, {
      method: 'POST',
      body,
      headers: {
        ...(username && {authorization: `Basic ${login}`}),
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': signer.sign(id, now, body),
      },
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`The webhook answered ${response.status}.`);
    }
  };
}
