import {type Link, linkSchema, boardSchema, DomainError} from '@mmt/domain';
import * as z from 'zod';
import {type Backend, type OrgContext, type OrgFacts, readOrg} from '@/db/orgContext';
import {forAnyone, forManagers} from '@/http/routeOptions';
import {type Api, NO_CONTENT} from '@/http/schemas';
import {digestOf, newKey} from '@/http/sessions';
import {boardTokenOf, orgOfBoard} from './boardTokens';
import {readBoard} from './readBoard';

export async function boardRoutes(app: Api, {backend}: {backend: Backend}): Promise<void> {
  const {engine, clock} = backend;

  async function orgOfToken(token: string): Promise<OrgFacts> {
    const org = await orgOfBoard(engine.db, digestOf(token));
    if (!org) {
      const message = "This board's link is wrong or was revoked. Ask a manager for a new one.";
      throw new DomainError(401, 'bad_link', message);
    }
    return org;
  }

  async function linkOf(org: OrgContext, key: string): Promise<Link> {
    return {key, url: `${await app.publicUrlOf(org)}/app/board#${key}`};
  }

  const keyOf = async ({db}: OrgContext): Promise<string | undefined> =>
    (await db.selectFrom('boardLinks').select('key').executeTakeFirst())?.key;

  app.get(
    '/board-link',
    forManagers({
      summary: "The wall board's link, if there is one",
      response: {200: z.object({link: linkSchema.nullable()})},
    }),
    request =>
      request.read(async org => {
        const key = await keyOf(org);
        return {link: key ? await linkOf(org, key) : null};
      }),
  );

  app.post(
    '/board-link',
    forManagers({
      summary: "Make the wall board's link. Asking again gives the same one",
      response: {200: linkSchema},
    }),
    (_request, reply) =>
      reply.commit(async org => {
        const key = (await keyOf(org)) ?? newKey();
        await org.db
          .insertInto('boardLinks')
          .values({key, tokenHash: digestOf(boardTokenOf(key))})
          .onConflict(known => known.doNothing())
          .execute();
        org.signals.push({kind: 'stale', orgId: org.orgId, topic: 'board'});
        return linkOf(org, key);
      }),
  );

  app.delete(
    '/board-link',
    forManagers({summary: "Revoke the wall board's link", response: NO_CONTENT}),
    (_request, reply) =>
      reply.code(204).commit(async ({db, orgId, signals}) => {
        await db.deleteFrom('boardLinks').execute();
        signals.push({kind: 'stale', orgId, topic: 'board'});
      }),
  );

  app.post(
    '/auth/board',
    forAnyone({
      summary: "Get the wall board's token with its link's key",
      body: z.object({key: z.string().max(200)}),
      response: {200: z.object({token: z.string()})},
    }),
    async ({body}) => {
      const token = boardTokenOf(body.key);
      await orgOfToken(token);
      return {token};
    },
  );

  app.get(
    '/board',
    // The guard knows only users' tokens, which is what keeps a board's out of every other route.
    forAnyone({
      summary: 'The wall board. It takes the bearer token of POST /auth/board',
      response: {200: boardSchema},
    }),
    async ({headers: {authorization = ''}}) =>
      readOrg(engine, await orgOfToken(authorization.replace(/^Bearer +/i, '')), org =>
        readBoard(org, clock().toISOString()),
      ),
  );
}
