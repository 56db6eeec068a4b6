import type {ChangeContext} from '../changes/change';
import {forbidden, notAllowed} from '../errors';
import type {Actor} from '../permissions';
import {claimedTime} from '../protocol';
import type {Asset} from './schemas';
import type {AssetChange} from './warningInputs';

/** What `replaces` says when its sender saw no warning. */
export const NO_WARNING = 'none';

export const mayWarn = (actor: Pick<Actor, 'role'>): boolean => actor.role !== 'requester';

/** The asset after a change, for the server and for a device's preview alike. */
export function amendAsset(
  asset: Asset,
  change: AssetChange,
  context: Pick<ChangeContext, 'actor' | 'now' | 'newId' | 'user'>,
): Asset {
  const {actor, now} = context;
  if (!mayWarn(actor)) {
    throw forbidden('Only a technician or a manager can set or clear a warning.');
  }
  const {warning} = asset;
  const {replaces} = change.body;
  const at = claimedTime(change.body, now);
  if (warning && (replaces ? replaces !== warning.id : at < warning.at && warning.at <= now)) {
    throw notAllowed(`${warning.byName} has set another warning: “${warning.text}”`);
  }
  if (change.type === 'clearWarning') {
    return warning ? {...asset, warning: null} : asset;
  }
  const {id = context.newId(), text} = change.body;
  return {...asset, warning: {id, text, byName: context.user(actor.id)?.name ?? '', at}};
}
