import {randomUUID} from 'node:crypto';
import type {
  Asset,
  Order,
  Organization,
  OrganizationPatch,
  UserInput,
  RaiseInput,
  Role,
  SignedIn,
  Status,
} from '@mmt/domain';
import {ApiCaller} from './caller';
import type {Reachable} from './serverProcess';

/** Someone signed in, who calls the API as themselves. */
export interface TestUser extends ApiCaller {
  token: string;
  id: string;
  name: string;
}

export interface TestPerson extends TestUser {
  email: string;
}

export interface PlantOptions {
  timeZone?: string;
  currency?: string;
  settings?: OrganizationPatch;
}

export interface TestPlant {
  organization: Organization;
  manager: TestPerson;
  /** At an hourly rate of 40. */
  technician: TestPerson;
  requester: TestPerson;
  /** Press 3, tagged P3-001. */
  press: Asset;
  /** Press 4, tagged P3-002. */
  otherPress: Asset;
  addPerson(role: Role, options?: {name?: string; hourlyRate?: number}): Promise<TestPerson>;
  /** Changes the plant's settings, as its manager. */
  configure(settings: OrganizationPatch): Promise<Organization>;
  /** Someone without e-mail, signed in by their link. */
  addByLink(user: UserInput): Promise<TestUser>;
  /** A line's shared tablet, whose requests and comments need a `reporterName`. */
  addTablet(name?: string): Promise<TestUser>;
  /** The poster of Press 3, unless another asset is given. */
  posterOf(asset?: Pick<Asset, 'id'>): Promise<{key: string; url: string}>;
  /** A guest who came by that poster. */
  addGuest(asset?: Pick<Asset, 'id'>, name?: string): Promise<TestUser>;
  /** A new order on Press 3, by the requester unless someone else is given. */
  raise(fields?: Partial<RaiseInput>, by?: ApiCaller): Promise<Order>;
  /** Takes an order on to a status by the shortest way. The technician does the work by default. */
  advance(order: Pick<Order, 'id'>, to: Status, assignee?: TestUser): Promise<Order>;
  /** A new order, already in a status. */
  orderIn(status: Status, fields?: Partial<RaiseInput>): Promise<Order>;
}

export const freshEmail = (label = 'person'): string =>
  `${label}-${randomUUID().slice(0, 13)}@example.com`;

export const callerOf = ({url}: {url: string}, {token, user}: SignedIn): TestUser =>
  Object.assign(new ApiCaller(url, token), {token, id: user.id, name: user.name});

/** Signs in by e-mail code, and gives the person a name if one is passed. */
export async function signInAs(
  server: Reachable,
  email: string,
  name?: string,
): Promise<TestPerson> {
  const stranger = new ApiCaller(server.url);
  await stranger.post('/auth/code', {email});
  const code = await server.codeFor(email);
  const signedIn = await stranger.post<SignedIn>('/auth/verify', {email, code});
  const caller = callerOf(server, signedIn);
  if (name) {
    await caller.patch('/me', {name});
  }
  return Object.assign(caller, {email: signedIn.user.email ?? email, name: name ?? caller.name});
}

/** A new organization with its own addresses, so that tests can share one server. */
export async function createPlant(
  server: Reachable,
  {timeZone = 'UTC', currency = 'EUR', settings}: PlantOptions = {},
): Promise<TestPlant> {
  const manager = await signInAs(server, freshEmail('manager'), 'Sample Manager');
  const organization = await manager.post<Organization>('/orgs', {
    name: 'Sample Plant',
    currency,
    timeZone,
  });
  const configure: TestPlant['configure'] = async changes =>
    Object.assign(organization, await manager.patch(`/orgs/${organization.id}`, changes));
  if (settings) {
    await configure(settings);
  }
  const counts = {manager: 1, technician: 0, requester: 0};
  const titles = {manager: 'Manager', technician: 'Technician', requester: 'Requester'};

  const addPerson: TestPlant['addPerson'] = async (role, options = {}) => {
    counts[role] += 1;
    const {
      name = `Sample ${titles[role]} ${counts[role]}`,
      hourlyRate = role === 'technician' ? 40 : 0,
    } = options;
    const email = freshEmail(role);
    await manager.post('/invites', {email, role, hourlyRate});
    return signInAs(server, email, name);
  };
  const addPress = (name: string, tag: string): Promise<Asset> =>
    manager.post('/assets', {name, tag, location: 'Hall A'});

  const [technician, requester] = await Promise.all([
    addPerson('technician'),
    addPerson('requester'),
  ]);
  const press = await addPress('Press 3', 'P3-001');
  const otherPress = await addPress('Press 4', 'P3-002');

  const stranger = new ApiCaller(server.url);
  const addByLink: TestPlant['addByLink'] = async user => {
    const {id} = await manager.post('/users', user);
    const {key} = await manager.post(`/users/${id}/signin-link`);
    return callerOf(server, await stranger.post('/auth/link', {key}));
  };
  const addTablet: TestPlant['addTablet'] = (name = 'Sample Tablet') =>
    addByLink({name, role: 'requester', shared: true});
  const posterOf: TestPlant['posterOf'] = ({id} = press) =>
    manager.post(`/assets/${id}/report-link`);
  const addGuest: TestPlant['addGuest'] = async (asset, name = 'Sample Guest') => {
    const {key} = await posterOf(asset);
    return callerOf(server, await stranger.post('/auth/guest', {key, name}));
  };

  const raise: TestPlant['raise'] = (fields = {}, by = requester) =>
    by.post('/workorders', {
      assetId: press.id,
      title: 'Oil leak',
      category: 'hydraulic',
      machineDown: false,
      ...fields,
    });

  const advance: TestPlant['advance'] = async ({id}, to, assignee = technician) => {
    const path = `/workorders/${id}`;
    const order = await manager.get<Order>(path);
    if (order.status === to) {
      return order;
    }
    const move = (by: ApiCaller, body: object): Promise<Order> => by.post(`${path}/status`, body);
    if (to === 'cancelled') {
      await move(manager, {to});
    } else if (order.status === 'open') {
      await move(manager, {to: 'assigned', assigneeIds: [assignee.id]});
    } else if (order.status === 'in_progress' && to === 'on_hold') {
      await move(assignee, {to, note: 'Waiting for parts'});
    } else if (order.status === 'in_progress' && (to === 'resolved' || to === 'closed')) {
      if (order.logs.length === 0) {
        await assignee.post(`${path}/logs`, {minutes: 30});
      }
      await move(assignee, {to: 'resolved', note: 'Replaced the seal.'});
    } else if (order.status === 'resolved') {
      await move(manager, to === 'closed' ? {to} : {to: 'in_progress', note: 'It still leaks.'});
    } else {
      await move(assignee, {to: 'in_progress'});
    }
    return advance({id}, to, assignee);
  };

  const orderIn: TestPlant['orderIn'] = async (status, fields) =>
    advance(await raise(fields), status);
  return {
    organization,
    manager,
    technician,
    requester,
    press,
    otherPress,
    addPerson,
    configure,
    addByLink,
    addTablet,
    posterOf,
    addGuest,
    raise,
    advance,
    orderIn,
  };
}
