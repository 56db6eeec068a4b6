import type {OrganizationInput, Profile, SelfPatch} from '@mmt/domain';
import type {Http} from '../Http';

export const changeSelf = (http: Http, data: SelfPatch): Promise<Profile> =>
  http.call({method: 'PATCH', url: '/me', data});

export const acceptInvite = (http: Http, id: string): Promise<Profile> =>
  http.call({method: 'POST', url: `/invites/${id}/accept`});

export const createOrganization = (http: Http, data: OrganizationInput): Promise<unknown> =>
  http.call({method: 'POST', url: '/orgs', data});

export const leavePlant = (http: Http): Promise<Profile> =>
  http.call({method: 'POST', url: '/me/leave'});
