import type {OrderFilter} from '@mmt/domain';
import type {AxiosRequestConfig} from 'axios';
import {isAssetChange, type QueuedChange} from '@/redux/queueSlice';

/** A filter as text, for a query string. Lists are joined by commas. */
export const filterParams = (filter: OrderFilter): Record<string, string | undefined> =>
  Object.fromEntries(Object.entries(filter).map(([name, value]) => [name, value?.toString()]));

const ROUTES: Record<Exclude<QueuedChange['type'], 'raise'>, [method: string, path: string]> = {
  edit: ['PATCH', ''],
  status: ['POST', '/status'],
  seen: ['POST', '/seen'],
  answer: ['POST', '/answer'],
  take: ['POST', '/take'],
  handover: ['POST', '/handover'],
  duplicate: ['POST', '/duplicate'],
  verify: ['POST', '/verify'],
  addLog: ['POST', '/logs'],
  editLog: ['PATCH', '/logs'],
  deleteLog: ['DELETE', '/logs'],
  addPart: ['POST', '/parts'],
  editPart: ['PATCH', '/parts'],
  deletePart: ['DELETE', '/parts'],
  comment: ['POST', '/comments'],
  tick: ['POST', '/checklist'],
  photo: ['POST', '/attachments'],
  abandonPhoto: ['DELETE', '/attachments'],
  setWarning: ['POST', '/warning'],
  clearWarning: ['DELETE', '/warning'],
};

/** The call that carries a change. A photo's caller puts the form in place of `data`. */
export function callFor(recordId: string, change: QueuedChange): AxiosRequestConfig {
  if (change.type === 'raise') {
    return {method: 'POST', url: '/workorders', data: change.body};
  }
  const [method, path] = ROUTES[change.type];
  const entry = 'entryId' in change ? `/${change.entryId}` : '';
  const url = `/${isAssetChange(change) ? 'assets' : 'workorders'}/${recordId}${path}${entry}`;
  return method === 'DELETE'
    ? {method, url, params: change.body}
    : {method, url, data: change.body};
}
