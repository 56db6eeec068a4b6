import {
  checked,
  isRetired,
  matchKey,
  quoted,
  roleBar,
  type RowValues,
  unmet,
  userInput,
} from '@mmt/domain';
import {inviteUser, pendingInvites} from '@/features/users/invites';
import {selectMembers, toUser} from '@/features/users/userRows';
import {addUser, changeUser} from '@/features/users/userWrites';
import {sortKeyOf} from '@/db/paging';
import {
  changesTo,
  distinct,
  groupBy,
  type Importer,
  onlyOne,
  updateOrSame,
  type Verdict,
} from './importer';

type Values = RowValues['users'];

const NEWCOMER = {role: 'requester', hourlyRate: 0} as const;

export const userImporter: Importer<Values> = async ({db}, rows, {actor}) => {
  const emails = distinct(rows.map(({values}) => values.email));
  const names = distinct(rows.map(({values}) => sortKeyOf(values.name ?? '')));
  const withEmail = groupBy(await selectMembers(db).where('email', 'in', emails).execute(), user =>
    String(user.email),
  );
  const withName = groupBy(
    await selectMembers(db).where('email', 'is', null).where('sortKey', 'in', names).execute(),
    user => matchKey(user.name),
  );
  const inviteTo = groupBy(
    await pendingInvites(db).where('email', 'in', emails).execute(),
    invite => invite.email,
  );

  function invited(email: string, values: Values): Verdict {
    const [pending] = inviteTo(email);
    const {role, hourlyRate} = pending ?? NEWCOMER;
    const shown = {email, name: pending?.name ?? undefined, role, hourlyRate, ...values};
    const write: Verdict['write'] = org => inviteUser(org, actor, shown);
    return pending
      ? updateOrSame(changesTo(pending, values), {shown, write})
      : {outcome: 'create', shown, write};
  }

  return {
    judge({values: {status = '', ...values}}) {
      const {email, name = ''} = values;
      const row = email
        ? withEmail(email)[0]
        : onlyOne(withName(matchKey(name)), 'name', 'people have this name and no address');
      if (!row && isRetired(status)) {
        throw unmet('status', `Someone who is ${quoted(status)} is neither added nor invited.`);
      }
      if (email && !row) {
        return invited(email, values);
      }
      const user = row && toUser(row);
      const barred = values.role && roleBar(user ?? {email: null, shared: false}, values.role);
      if (barred) {
        throw unmet('role', barred);
      }
      if (!user) {
        const shown = {...NEWCOMER, ...values};
        const input = checked(userInput, shown);
        return {outcome: 'create', shown, write: org => addUser(org, input)};
      }
      const changes = changesTo(user, values);
      if (changes.role && user.id === actor.id) {
        throw unmet('role', 'An import cannot change your own role.');
      }
      return updateOrSame(changes, {
        shown: {email, name: user.name, role: user.role, hourlyRate: user.hourlyRate, ...changes},
        write: org => changeUser(org, actor, user.id, changes),
      });
    },
  };
};
