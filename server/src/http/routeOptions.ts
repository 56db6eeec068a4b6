import type {FastifyContextConfig, FastifySchema} from 'fastify';

type RouteOptions = <Schema extends FastifySchema>(
  schema: Schema,
  config?: FastifyContextConfig,
) => {schema: Schema; config: FastifyContextConfig};

/** Gives a route's options, which tell `guardRoutes` who may call it. */
const openTo =
  (callers: Pick<FastifyContextConfig, 'access' | 'guests'>): RouteOptions =>
  (schema, config) => ({schema, config: {...config, ...callers}});

export const forManagers = openTo({access: 'manager'});
export const forMembers = openTo({access: 'member'});
export const forGuestsToo = openTo({access: 'member', guests: true});
/** Also for someone who belongs to no organization. */
export const forAnyAccount = openTo({access: 'account'});
export const forAnySession = openTo({access: 'account', guests: true});
export const forAnyone = openTo({access: 'public'});
