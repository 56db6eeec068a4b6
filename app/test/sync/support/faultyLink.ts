import {once} from 'node:events';
import {createServer, request} from 'node:http';
import {SERVER_HEADER} from '@mmt/domain';

export type Fault = 'dropRequest' | 'dropReply' | 'cutReply' | 'portal' | 401 | 429 | 503 | 507;

/** Stands between a device and the server on loopback. `choose` decides what befalls each call. */
export async function startFaultyLink(target: string) {
  const link = {
    url: '',
    choose: (_method: string, _path: string): Fault | undefined => undefined,
    seen: new Map<Fault, number>(),
    close: () => proxy.close().closeAllConnections(),
  };
  const proxy = createServer((incoming, outgoing) => {
    const {method, url: path, headers} = incoming;
    const fault = link.choose(method, path);
    if (fault) {
      link.seen.set(fault, (link.seen.get(fault) ?? 0) + 1);
    }
    if (fault === 'dropRequest') {
      return outgoing.destroy();
    }
    if (fault === 'portal') {
      const status = [200, 401, 403, 511][link.seen.get(fault) % 4];
      return outgoing
        .writeHead(status, {'content-type': 'text/html'})
        .end('<h1>Accept the terms of this Wi-Fi</h1>');
    }
    if (typeof fault === 'number') {
      outgoing.writeHead(fault, {[SERVER_HEADER]: '1', 'content-type': 'application/json'});
      return outgoing.end(JSON.stringify({code: 'injected', message: 'Injected fault.'}));
    }
    const onward = request(target, {method, path, headers}, reply => {
      if (fault === 'dropReply') {
        reply.resume();
        outgoing.destroy();
      } else if (fault === 'cutReply') {
        reply.resume();
        outgoing.writeHead(reply.statusCode, reply.headers).write('{', () => outgoing.destroy());
      } else {
        reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
      }
    });
    incoming.on('error', () => onward.destroy()).pipe(onward.on('error', () => outgoing.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${proxy.address().port}`;
  return link;
}
