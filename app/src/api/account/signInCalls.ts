import type {SignedIn} from '@mmt/domain';
import {Http} from '../Http';

export const askHealth = (address: string): Promise<{status: 'ok'}> =>
  new Http(address).call({url: '/health'});

export const askForCode = (address: string, email: string): Promise<void> =>
  new Http(address).call({method: 'POST', url: '/auth/code', data: {email}});

export const redeemCode = (address: string, email: string, code: string): Promise<SignedIn> =>
  new Http(address).call({method: 'POST', url: '/auth/verify', data: {email, code}});
