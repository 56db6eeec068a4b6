import type {
  CommentInput,
  DuplicateInput,
  HandoverInput,
  LogInput,
  LogPatch,
  OrderPatch,
  RaiseInput,
  StatusInput,
  TickInput,
  UsageInput,
  UsagePatch,
  VerifyInput,
} from '../orders/inputs';
import type {RateHistory} from '../accounts/rates';
import type {OrderRow} from '../orders/schemas';
import type {Actor} from '../permissions';
import type {UserRecord, UserSummary} from '../accounts/schemas';
import type {Asset} from '../assets/schemas';
import type {Part} from '../parts/schemas';
import type {PhotoKind} from '../vocabulary';

interface Timed {
  occurredAt?: string;
}

export interface PhotoInput extends Timed {
  id: string;
  kind: PhotoKind;
  /** Known once the server has stored the bytes. A device's preview has none. */
  stored?: {storageKey: string; width: number; height: number};
}

/** Everything that can be done to an order that exists. */
export type Amendment =
  | {type: 'edit'; body: OrderPatch}
  | {type: 'status'; body: StatusInput}
  | {type: 'seen'; body: Timed}
  | {type: 'answer'; body: Timed}
  | {type: 'take'; body: Timed}
  | {type: 'handover'; body: HandoverInput}
  | {type: 'duplicate'; body: DuplicateInput}
  | {type: 'verify'; body: VerifyInput}
  | {type: 'addLog'; body: LogInput}
  | {type: 'editLog'; entryId: string; body: LogPatch}
  | {type: 'deleteLog'; entryId: string; body: Timed}
  | {type: 'addPart'; body: UsageInput}
  | {type: 'editPart'; entryId: string; body: UsagePatch}
  | {type: 'deletePart'; entryId: string; body: Timed}
  | {type: 'comment'; body: CommentInput}
  | {type: 'tick'; body: TickInput}
  | {type: 'photo'; body: PhotoInput}
  | {type: 'abandonPhoto'; entryId: string; body: Timed};

export type Change = {type: 'raise'; body: RaiseInput} | Amendment;

export type RaisedOn = Pick<Asset, 'id' | 'orgId' | 'name' | 'tag' | 'location' | 'status'>;

/** What the rules need to know beyond the order. The server and each device supply their own. */
export interface ChangeContext {
  actor: Actor;
  /** When the change arrives. */
  now: string;
  /** The change starts no call. */
  quiet?: boolean;
  newId(): string;
  /** A device that is not a manager's knows only names. */
  user(id: string): UserSummary | (UserRecord & RateHistory) | undefined;
  asset(id: string): RaisedOn | undefined;
  order(id: string): OrderRow | undefined;
  part(id: string): Part | undefined;
  assetByTag(text: string): Pick<Asset, 'id' | 'name' | 'tag'> | undefined;
}
