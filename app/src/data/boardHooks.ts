import type {Board, Link} from '@mmt/domain';
import {useEffect, useState} from 'react';
import {ApiClient, failureOf} from '@/api/ApiClient';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import {LiveLink} from '@/sync/LiveLink';
import {type Fetching, fetchingOf} from './fetchingOf';
import {thisDevice} from './thisDevice';
import {useWrite, type Write} from './useWrite';

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    boardLink: build.query<{link: Link | null}, void>({
      query: () => ({url: '/board-link'}),
      providesTags: ['board'],
    }),
    makeBoardLink: mutation<Link>(build, {
      query: () => ({method: 'POST', url: '/board-link'}),
      invalidatesTags: ['board'],
    }),
    revokeBoardLink: mutation<void>(build, {
      query: () => ({method: 'DELETE', url: '/board-link'}),
      invalidatesTags: ['board'],
    }),
  }),
});

export function useBoardLink(): Fetching & {link?: Link | null} {
  const query = endpoints.boardLink.useQuery();
  return {...fetchingOf(query), link: query.data?.link};
}

export const useMakeBoardLink = (): Write<Link> => useWrite(endpoints.makeBoardLink);

export const useRevokeBoardLink = (): Write<void> => useWrite(endpoints.revokeBoardLink);

/** A socket can die in silence, so the board also asks this often. */
const ASK_EVERY_MS = 10_000;

export interface BoardFeed {
  state: 'connecting' | 'live' | 'lost' | 'revoked';
  board?: Board;
  /** How far the server's clock is ahead of this screen's. */
  aheadMs: number;
}

function followBoard(
  address: string,
  key: string,
  report: (news: Partial<BoardFeed>) => void,
): () => void {
  let link: {client: ApiClient; live: LiveLink} | undefined;
  let asking = false;
  let again = false;
  let ended = false;

  async function connect(): Promise<ApiClient> {
    const call = {method: 'POST', url: '/auth/board', data: {key}};
    const {token} = await new ApiClient(address).call<{token: string}>(call);
    const client = new ApiClient(address, token);
    link = {client, live: new LiveLink(client, thisDevice)};
    link.live.listen(() => void ask());
    link.live.open();
    return client;
  }

  async function fetchNews(): Promise<Partial<BoardFeed>> {
    try {
      const board = await (link?.client ?? (await connect())).call<Board>({url: '/board'});
      return {state: 'live', board, aheadMs: Date.parse(board.now) - Date.now()};
    } catch (error) {
      const refused = [400, 401].includes(failureOf(error).status);
      return refused ? {state: 'revoked', board: undefined} : {state: 'lost'};
    }
  }

  async function ask(): Promise<void> {
    again = asking;
    if (asking) {
      return;
    }
    asking = true;
    const news = await fetchNews();
    asking = false;
    if (ended) {
      return link?.live.close();
    }
    report(news);
    return again ? ask() : undefined;
  }

  const timer = setInterval(ask, ASK_EVERY_MS);
  void ask();
  return () => {
    ended = true;
    clearInterval(timer);
    link?.live.close();
  };
}

/** The wall board as its link's key shows it. It needs no sign-in, and stores nothing. */
export function useBoardFeed(address: string, key: string): BoardFeed {
  const [feed, setFeed] = useState<BoardFeed>({state: 'connecting', aheadMs: 0});
  useEffect(
    () => followBoard(address, key, news => setFeed(last => ({...last, ...news}))),
    [address, key],
  );
  return feed;
}
