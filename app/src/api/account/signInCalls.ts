import type {SignedIn} from '@mmt/domain';
import {ApiClient} from '@/api/ApiClient';

export const askHealth = (address: string): Promise<{status: 'ok'}> =>
  new ApiClient(address).call({url: '/health'});

export const askForCode = (address: string, email: string): Promise<void> =>
  new ApiClient(address).call({method: 'POST', url: '/auth/code', data: {email}});

export const redeemCode = (address: string, email: string, code: string): Promise<SignedIn> =>
  new ApiClient(address).call({method: 'POST', url: '/auth/verify', data: {email, code}});
