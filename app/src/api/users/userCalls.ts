import type {Invite, InviteInput, UserRecord, UserPatch} from '@mmt/domain';
import {failureOf, type ApiClient} from '@/api/ApiClient';
import {plantApi} from '@/api/plantApi';
import {RecordWriter} from '@/api/RecordWriter';

export const {usePendingInvitesQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    pendingInvites: build.query<Invite[], void>({
      providesTags: ['invites'],
      queryFn: (_none, {extra}) =>
        (extra as ApiClient).all<Invite>('/invites').then(
          data => ({data}),
          error => ({error: failureOf(error)}),
        ),
    }),
  }),
});

export const sendInvite = (client: ApiClient, data: InviteInput, key: string): Promise<Invite> =>
  client.call({method: 'POST', url: '/invites', headers: {'Idempotency-Key': key}, data});

export const withdrawInvite = (client: ApiClient, id: string): Promise<void> =>
  client.call({method: 'DELETE', url: `/invites/${id}`});

export const updateUser = (client: ApiClient, id: string, patch: UserPatch): Promise<UserRecord> =>
  new RecordWriter<UserRecord, UserPatch>(client, '/users').change(id, patch);
