import type {OrganizationInput, Profile, ProfilePatch} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';

export const changeSelf = (client: ApiClient, data: ProfilePatch): Promise<Profile> =>
  client.call({method: 'PATCH', url: '/me', data});

export const acceptInvite = (client: ApiClient, id: string): Promise<Profile> =>
  client.call({method: 'POST', url: `/invites/${id}/accept`});

export const createOrganization = (client: ApiClient, data: OrganizationInput): Promise<unknown> =>
  client.call({method: 'POST', url: '/orgs', data});

export const leavePlant = (client: ApiClient): Promise<Profile> =>
  client.call({method: 'POST', url: '/me/leave'});
