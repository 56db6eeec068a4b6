import {failureOf, Http} from '../api/Http';
import {type DevicePorts, retryDelay} from './devicePorts';

/** Tries until the server has answered. It holds the token in memory only, away from the next user. */
export async function revokeToken({address, token}: Http, ports: DevicePorts): Promise<void> {
  const http = new Http(address, token);
  const answered = (): Promise<boolean> =>
    http.call({method: 'POST', url: '/auth/signout'}).then(
      () => true,
      error => [401, 403].includes(failureOf(error).status),
    );
  for (let failures = 1; !(await answered()); failures++) {
    await new Promise(resolve => setTimeout(resolve, retryDelay(ports, failures)));
  }
}
