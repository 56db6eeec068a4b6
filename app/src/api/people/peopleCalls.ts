import type {Invite, InviteInput, Member, MemberPatch} from '@mmt/domain';
import {failureOf, type Http} from '../Http';
import {plantApi} from '../plantApi';
import {RecordWriter} from '../RecordWriter';

export const {usePendingInvitesQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    pendingInvites: build.query<Invite[], void>({
      providesTags: ['invites'],
      queryFn: (_none, {extra}) =>
        (extra as Http).all<Invite>('/invites').then(
          data => ({data}),
          error => ({error: failureOf(error)}),
        ),
    }),
  }),
});

export const sendInvite = (http: Http, data: InviteInput, key: string): Promise<Invite> =>
  http.call({method: 'POST', url: '/invites', headers: {'Idempotency-Key': key}, data});

export const withdrawInvite = (http: Http, id: string): Promise<void> =>
  http.call({method: 'DELETE', url: `/invites/${id}`});

export const changeMember = (http: Http, id: string, patch: MemberPatch): Promise<Member> =>
  new RecordWriter<Member, MemberPatch>(http, '/users').change(id, patch);
