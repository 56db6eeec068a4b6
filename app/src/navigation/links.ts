import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import {Linking, Platform} from 'react-native';
import type {ModuleRoutes, PushedParams} from '@/components/plant/routing';
import {type Audience, routesFor} from './routeTable';

/** The link that opened the app, or that came while no one was signed in. */
let waitingLink: Promise<string | null> | string | null = Linking.getInitialURL();
let onLink: ((url: string) => void) | undefined;

Linking.addEventListener('url', ({url}) => (onLink ? onLink(url) : (waitingLink = url)));

const PHONE: Partial<LinkingOptions<PushedParams>> = {
  getInitialURL() {
    const link = waitingLink;
    waitingLink = null;
    return link;
  },
  subscribe(listener) {
    onLink = listener;
    return () => (onLink = undefined);
  },
};

/** A link to an order's form also opens the order beneath it, for Back and Save to return to. */
const stateOfLink: typeof getStateFromPath = (link, options) => {
  const [path = '', ...query] = link.split(/[?&]/);
  if (path === '/app/') {
    // Most starts are at Home, and need not wait for a pattern to be made of every screen's path.
    return {routes: [{name: 'Sections', state: {routes: [{name: 'Home', path}]}}]};
  }
  // A name that stands twice would reach the screen as a list, in place of text.
  const pairs = [...new Map(query.map(pair => [pair.split('=')[0], pair])).values()];
  const state = getStateFromPath(pairs.length > 0 ? `${path}?${pairs.join('&')}` : path, options);
  const [sections, opened] = state?.routes ?? [];
  const beneath = getStateFromPath(path.replace(/\/[^/]+$/, ''), options)?.routes[1];
  return sections && opened && beneath && beneath.name !== opened.name
    ? {index: 2, routes: [sections, beneath, opened]}
    : state;
};

export function linksFor(audience: Audience): LinkingOptions<PushedParams> {
  const paths = (kind: keyof ModuleRoutes): object =>
    Object.fromEntries(routesFor(audience, kind).map(({name, path}) => [name, path]));
  const web = Platform.OS === 'web';
  return {
    ...(!web && PHONE),
    prefixes: ['machinemaintenance://'],
    getStateFromPath: stateOfLink,
    config: {
      ...(web && {path: 'app'}),
      initialRouteName: 'Sections',
      screens: {Sections: {screens: paths('sections')}, ...paths('pushed')},
    },
  };
}
