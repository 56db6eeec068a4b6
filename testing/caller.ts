import {Agent, type IncomingHttpHeaders, request} from 'node:http';

/* A test says what it expects of a body, so by default a body may be read in any way. */
type Loose = any;

export interface Answer<Body = Loose> {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed when it is JSON, and otherwise undefined. */
  body: Body;
  bytes: Buffer;
}

export type Headers = Record<string, string>;

/** Idle connections close before the server's own time-out can race a request. */
const agent = new Agent({keepAlive: true, timeout: 2000});

export function multipartBody(
  fields: Record<string, string>,
  file?: Buffer,
): {bytes: Buffer; headers: Headers} {
  const boundary = 'test-boundary-7d81b3f0';
  const part = (disposition: string): string =>
    `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const pieces = [
    ...Object.entries(fields).map(([name, value]) => `${part(`name="${name}"`)}${value}\r\n`),
    ...(file
      ? [part('name="file"; filename="image.jpg"\r\nContent-Type: image/jpeg'), file, '\r\n']
      : []),
    `--${boundary}--\r\n`,
  ];
  return {
    bytes: Buffer.concat(
      pieces.map(piece => (typeof piece === 'string' ? Buffer.from(piece) : piece)),
    ),
    headers: {'content-type': `multipart/form-data; boundary=${boundary}`},
  };
}

/** Calls the API as one person. `send` gives any answer; the verbs give the body of a 2xx or throw. */
export class ApiCaller {
  readonly url: string;
  readonly token: string | undefined;

  constructor(url: string, token?: string) {
    this.url = url;
    this.token = token;
  }

  /** A Buffer is sent as it is, and any other body as JSON. */
  send<Body = Loose>(
    method: string,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ): Promise<Answer<Body>> {
    const payload =
      body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
    const all = {
      ...(this.token && {authorization: `Bearer ${this.token}`}),
      ...(payload && {'content-type': 'application/json', 'content-length': payload.length}),
      ...headers,
    };
    return new Promise((resolve, reject) => {
      const call = request(this.url, {method, path, headers: all, agent}, response => {
        const chunks: Buffer[] = [];
        response.on('data', chunk => chunks.push(chunk)).on('error', reject);
        response.on('end', () => {
          const bytes = Buffer.concat(chunks);
          const {'content-type': type, 'content-encoding': encoding} = response.headers;
          const json = bytes.length > 0 && type?.includes('json') && !encoding;
          resolve({
            status: response.statusCode ?? 0,
            headers: response.headers,
            body: json ? JSON.parse(bytes.toString()) : undefined,
            bytes,
          });
        });
      });
      call.on('error', reject).end(payload);
    });
  }

  upload(
    orderId: string,
    fields: Record<string, string>,
    file: Buffer,
    headers?: Headers,
  ): Promise<Answer> {
    const form = multipartBody(fields, file);
    return this.send('POST', `/workorders/${orderId}/attachments`, form.bytes, {
      ...form.headers,
      ...headers,
    });
  }

  get<Body = Loose>(path: string): Promise<Body> {
    return this.sendOrThrow('GET', path);
  }

  post<Body = Loose>(path: string, body?: unknown, headers?: Headers): Promise<Body> {
    return this.sendOrThrow('POST', path, body, headers);
  }

  put<Body = Loose>(path: string, body: unknown): Promise<Body> {
    return this.sendOrThrow('PUT', path, body);
  }

  patch<Body = Loose>(path: string, body: unknown): Promise<Body> {
    return this.sendOrThrow('PATCH', path, body);
  }

  delete<Body = Loose>(path: string): Promise<Body> {
    return this.sendOrThrow('DELETE', path);
  }

  /** Every item of a list, over all of its pages. */
  async all<Item = Loose>(path: string): Promise<Item[]> {
    const items: Item[] = [];
    for (let next: string | null = path; next;) {
      const page: {items: Item[]; nextCursor: string | null} = await this.get(next);
      items.push(...page.items);
      next = page.nextCursor && `${path}${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`;
    }
    return items;
  }

  private async sendOrThrow<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Headers,
  ): Promise<Body> {
    const answer = await this.send<Body>(method, path, body, headers);
    if (answer.status >= 300) {
      throw new Error(`${method} ${path} answered ${answer.status}: ${answer.bytes}`);
    }
    return answer.body;
  }
}
