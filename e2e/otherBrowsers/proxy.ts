import {once} from 'node:events';
import {createServer, type IncomingMessage, request, type ServerResponse} from 'node:http';
import {type AddressInfo, connect} from 'node:net';
import {extname} from 'node:path';
import type {Duplex} from 'node:stream';
import {text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';

const REPORTER_PATH = '/page-errors.js';
const REPORTER = `{
  const report = (...words) => navigator.sendBeacon('${REPORTER_PATH}', words.join(' '));
  addEventListener('error', event => report('Uncaught:', event.message, event.error?.stack));
  addEventListener('unhandledrejection', ({reason}) => report('Unhandled:', reason, reason?.stack));
  addEventListener('securitypolicyviolation', event => report('Blocked:', event.blockedURI));
  console.error = console.warn = (...words) => report('Console:', ...words);
}`;

export interface BrowserProxy {
  port: number;
  pageErrors: string[];
  stop(): void;
}

/**
 * Passes requests on to our server and refuses all others. It also adds a script to each page that
 * reports its errors from the first line on, since WebKit's driver has no way to hear of them.
 */
export async function startProxy(serverUrl: string): Promise<BrowserProxy> {
  const server = new URL(serverUrl);
  const pageErrors: string[] = [];

  async function relay(asked: IncomingMessage, answer: ServerResponse, url: URL): Promise<void> {
    const {method, headers} = asked;
    if (url.pathname.startsWith('/app/') && ['', '.html'].includes(extname(url.pathname))) {
      delete headers['accept-encoding'];
    }
    const onward = asked.pipe(request(url, {method, headers}));
    const [reply] = (await once(onward, 'response')) as [IncomingMessage];
    const status = reply.statusCode ?? 502;
    if (status >= (url.pathname.startsWith('/app/') ? 400 : 500)) {
      pageErrors.push(`${status}: ${url.pathname}`);
    }
    if (status === 200 && reply.headers['content-type']?.startsWith('text/html')) {
      delete reply.headers['content-length'];
      const page = (await text(reply)).replace(
        '<script',
        `<script src="${REPORTER_PATH}"></script>$&`,
      );
      answer.writeHead(status, reply.headers).end(page);
    } else {
      await pipeline(reply, answer.writeHead(status, reply.headers));
    }
  }

  async function serve(asked: IncomingMessage, answer: ServerResponse): Promise<void> {
    const url = new URL(asked.url ?? '');
    if (url.origin !== server.origin) {
      answer.writeHead(403).end();
    } else if (url.pathname !== REPORTER_PATH) {
      await relay(asked, answer, url);
    } else if (asked.method === 'GET') {
      answer.writeHead(200, {'content-type': 'text/javascript'}).end(REPORTER);
    } else {
      pageErrors.push(await text(asked));
      answer.end();
    }
  }

  function tunnel(browser: Duplex, host?: string): Duplex | undefined {
    if (host !== server.host) {
      browser.destroy();
      return undefined;
    }
    const onward = connect(Number(server.port), server.hostname);
    pipeline(browser, onward, browser).catch(() => undefined);
    return onward;
  }

  const proxy = createServer((asked, answer) => serve(asked, answer).catch(() => answer.destroy()));
  // For a WebSocket, Firefox asks for a tunnel first and WebKit sends its handshake at once.
  proxy.on('connect', ({url}, browser) => {
    if (tunnel(browser, url)) {
      browser.write('HTTP/1.1 200 OK\r\n\r\n');
    }
  });
  proxy.on('upgrade', ({url = '', headers}, browser) => {
    const {host, pathname, search} = new URL(url, server);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    tunnel(browser, host)?.write(`GET ${pathname}${search} HTTP/1.1\r\n${lines.join('')}\r\n`);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (proxy.address() as AddressInfo).port,
    pageErrors,
    stop: () => proxy.close().closeAllConnections(),
  };
}
