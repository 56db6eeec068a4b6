import {failureOf, ApiClient} from '@/api/ApiClient';
import {type DevicePorts, retryDelay} from './devicePorts';

/** Tries until the server has answered. It holds the token in memory only, away from the next user. */
export async function revokeToken({address, token}: ApiClient, ports: DevicePorts): Promise<void> {
  const client = new ApiClient(address, token);
  const answered = (): Promise<boolean> =>
    client.call({method: 'POST', url: '/auth/signout'}).then(
      () => true,
      error => [401, 403].includes(failureOf(error).status),
    );
  for (let failures = 1; !(await answered()); failures++) {
    await new Promise(resolve => setTimeout(resolve, retryDelay(ports, failures)));
  }
}
