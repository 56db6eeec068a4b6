import type {
  Organization,
  OrganizationInput,
  OrganizationPatch,
  Profile,
  ProfilePatch,
} from '@mmt/domain';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import type {Fetching} from './fetchingOf';
import {useOrganization} from './sessionHooks';
import {useCachedTopic} from './useCachedTopic';
import {useWrite, type Write} from './useWrite';

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    // No live message reaches someone who has no organization, so they ask.
    checkProfile: mutation<Profile>(build, {
      query: () => ({url: '/me'}),
      invalidatesTags: ['profile'],
    }),
    changeProfile: mutation<Profile, ProfilePatch>(build, {
      query: data => ({method: 'PATCH', url: '/me', data}),
      invalidatesTags: ['profile'],
    }),
    createOrganization: mutation<Organization, OrganizationInput>(build, {
      query: data => ({method: 'POST', url: '/orgs', data}),
      invalidatesTags: ['profile'],
    }),
    changeOrganization: mutation<Organization, OrganizationPatch & {id: string}>(build, {
      query: ({id, ...data}) => ({method: 'PATCH', url: `/orgs/${id}`, data}),
      invalidatesTags: ['profile', 'analytics', 'overview'],
    }),
    leaveOrganization: mutation<Profile>(build, {
      query: () => ({method: 'POST', url: '/me/leave'}),
      invalidatesTags: ['profile'],
    }),
    answerInvite: mutation<Profile, InviteAnswer>(build, {
      query: ({id, answer}) => ({method: 'POST', url: `/invites/${id}/${answer}`}),
      invalidatesTags: ['profile'],
    }),
  }),
});

interface InviteAnswer {
  id: string;
  answer: 'accept' | 'decline';
}

/** For a device that has no profile yet. */
export const useProfileFetching = (): Fetching => useCachedTopic('profile', false);

export const useCheckProfile = (): Write<Profile> => useWrite(endpoints.checkProfile);

export const useChangeProfile = (): Write<Profile, ProfilePatch> =>
  useWrite(endpoints.changeProfile);

export const useCreateOrganization = (): Write<Organization, OrganizationInput> =>
  useWrite(endpoints.createOrganization);

export function useChangeOrganization(): Write<Organization, OrganizationPatch> {
  const {id} = useOrganization();
  const change = useWrite(endpoints.changeOrganization);
  return patch => change({id, ...patch});
}

export const useLeaveOrganization = (): Write<Profile> => useWrite(endpoints.leaveOrganization);

export const useAnswerInvite = (): Write<Profile, InviteAnswer> => useWrite(endpoints.answerInvite);
