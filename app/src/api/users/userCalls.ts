import type {UserPatch, UserRecord} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';

export const updateUser = (client: ApiClient, id: string, data: UserPatch): Promise<UserRecord> =>
  client.call({method: 'PATCH', url: `/users/${id}`, data});
