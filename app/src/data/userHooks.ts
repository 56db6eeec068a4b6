import type {Invite, InviteInput, SignInLink, UserInput, UserPatch, UserRecord} from '@mmt/domain';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useWrite, type Write} from './useWrite';

type UserChange = UserPatch & {id: string};

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    invites: build.query<Invite[], void>({
      query: () => ({url: '/invites', allPages: true}),
      providesTags: ['invites', 'channels'],
    }),
    sendInvite: mutation<Invite, InviteInput>(build, {
      query: data => ({method: 'POST', url: '/invites', data}),
      invalidatesTags: ['invites'],
    }),
    withdrawInvite: mutation<void, string>(build, {
      query: id => ({method: 'DELETE', url: `/invites/${id}`}),
      invalidatesTags: ['invites'],
    }),
    addUser: mutation<UserRecord, UserInput>(build, {
      query: data => ({method: 'POST', url: '/users', data}),
      correct: ({id}, data) => ({method: 'PATCH', url: `/users/${id}`, data}),
      invalidatesTags: ['users'],
    }),
    changeUser: mutation<UserRecord, UserChange>(build, {
      query: ({id, ...data}) => ({method: 'PATCH', url: `/users/${id}`, data}),
      invalidatesTags: ['users', 'profile', 'overview'],
    }),
    makeSignInLink: mutation<SignInLink, string>(build, {
      query: id => ({method: 'POST', url: `/users/${id}/signin-link`}),
    }),
    signOutUser: mutation<void, string>(build, {
      query: id => ({method: 'POST', url: `/users/${id}/signout`}),
    }),
  }),
});

export function useInvites(): Fetching & {invites: Invite[]} {
  const query = endpoints.invites.useQuery();
  return {...fetchingOf(query), invites: query.currentData ?? []};
}

export const useSendInvite = (): Write<Invite, InviteInput> => useWrite(endpoints.sendInvite);

export const useWithdrawInvite = (): Write<void, string> => useWrite(endpoints.withdrawInvite);

export const useAddUser = (): Write<UserRecord, UserInput> => useWrite(endpoints.addUser);

export const useChangeUser = (): Write<UserRecord, UserChange> => useWrite(endpoints.changeUser);

export const useMakeSignInLink = (): Write<SignInLink, string> =>
  useWrite(endpoints.makeSignInLink);

export const useSignOutUser = (): Write<void, string> => useWrite(endpoints.signOutUser);
