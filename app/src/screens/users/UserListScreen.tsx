import {type Invite, type UserRecord, searcher, searchKey} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {usePendingInvitesQuery, withdrawInvite} from '@/api/users/userCalls';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {PlantPage} from '@/components/plant/PlantPage';
import {RecordTile, RecordName} from '@/components/plant/RecordTile';
import {Banner} from '@/components/ui/Banner';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import type {TableColumn} from '@/components/ui/DataTable';
import {Column, Row} from '@/components/ui/Flex';
import {IconTile} from '@/components/ui/AppIcon';
import {Mail, Users} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {Avatar, Pill} from '@/components/ui/Pill';
import {SearchField} from '@/components/ui/InputField';
import {showToast} from '@/components/ui/toasts';
import {AppText} from '@/components/ui/AppText';
import {useUsers} from '@/data/directoryHooks';
import {fetchingOf} from '@/data/fetchingOf';
import {useMoney, useOnline, useUserSession} from '@/data/sessionHooks';
import {dateText} from '@/format/dates';
import {capitalized, counted} from '@/format/words';
import {UserSheet} from './components/UserSheet';

type Seat = UserRecord | Invite;

const joined = (seat: Seat): seat is UserRecord => 'active' in seat;

const namesOf = (seat: Seat): {name: string; detail: string} =>
  joined(seat)
    ? {name: seat.name, detail: seat.email ?? 'No e-mail'}
    : {name: seat.email, detail: `Invited on ${dateText(seat.createdAt)}`};

const faceOf = (seat: Seat): ReactElement =>
  joined(seat) ? <Avatar name={seat.name} /> : <IconTile shape={Mail} size={36} />;

function markOf(seat: Seat): ReactElement {
  if (!joined(seat)) {
    return <Pill label="Pending" tone="amber" />;
  }
  return seat.active ? (
    <Pill label="Active" tone="green" />
  ) : (
    <Pill label="Deactivated" tone="grey" />
  );
}

const columnsWith = (rateOf: (seat: Seat) => string | undefined): TableColumn<Seat>[] => [
  {
    title: 'Name',
    flex: 5,
    cell: seat => (
      <Row gap="md">
        {faceOf(seat)}
        <Column fill>
          <RecordName {...namesOf(seat)} />
        </Column>
      </Row>
    ),
  },
  {title: 'Role', flex: 2, cell: seat => capitalized(seat.role)},
  {title: 'Hourly rate', flex: 2, cell: seat => rateOf(seat) ?? '—'},
  {title: 'Status', flex: 1.5, cell: markOf},
];

export function UserListScreen(): ReactElement {
  const navigation = useNavigation();
  const {client, cacheSync} = useUserSession();
  const money = useMoney();
  const online = useOnline();
  const {members, ...progress} = useUsers();
  const inviteQuery = usePendingInvitesQuery();
  const inviting = fetchingOf(inviteQuery);
  const invites = inviteQuery.currentData ?? [];
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Seat>();
  const close = (): void => setOpened(undefined);

  const matches = searcher(search);
  const seats = [
    ...invites,
    ...members.filter(member => member.active),
    ...members.filter(member => !member.active),
  ].filter(seat => matches(searchKey(`${namesOf(seat).name} ${seat.email} ${seat.role}`)));
  const rateOf = (seat: Seat): string | undefined =>
    seat.role === 'requester' ? undefined : `${money(seat.hourlyRate)} / h`;

  async function withdraw({id, email}: Invite): Promise<void> {
    await withdrawInvite(client, id).finally(() => cacheSync.refreshQuietly('people'));
    showToast({tone: 'success', title: 'Invite withdrawn', message: email});
  }

  return (
    <PlantPage
      needsConnection
      title="Users"
      scroll={false}
      addInHeader
      add={{label: 'Invite', onPress: () => navigation.navigate('Invite')}}
    >
      <Row>
        <SearchField label="Search name, e-mail or role" value={search} onChange={setSearch} />
      </Row>
      {online && inviting.error && !progress.error && (
        <Banner tone="amber" title="Couldn’t load the pending invites" message={inviting.error}>
          <Button look="white" label="Retry" onPress={inviting.refresh} />
        </Banner>
      )}
      <AppText kind="meta" quiet>
        {counted(members.length, 'user')}
        {invites.length > 0 && ` · ${counted(invites.length, 'pending invite')}`}
      </AppText>
      <PagedList<Seat>
        {...progress}
        items={progress.loading || progress.error ? [] : seats}
        card={seat => (
          <RecordTile
            testID="person-row"
            {...namesOf(seat)}
            leading={faceOf(seat)}
            onPress={() => setOpened(seat)}
          >
            <Row wrap spread>
              <AppText kind="small">
                {[capitalized(seat.role), rateOf(seat)].filter(Boolean).join(' · ')}
              </AppText>
              {markOf(seat)}
            </Row>
          </RecordTile>
        )}
        table={{columns: columnsWith(rateOf), onOpen: setOpened, rowTestID: 'person-row'}}
        onClearFilters={search ? () => setSearch('') : undefined}
        empty={
          <EmptyView icon={Users} title="No users yet" message="Invite your team by e-mail." />
        }
      />
      {opened &&
        (joined(opened) ? (
          <UserSheet member={opened} onClose={close} />
        ) : (
          <ConfirmAction
            title="Withdraw this invite?"
            message={`${opened.email} will no longer be able to join. To change the role or rate, invite the address again.`}
            label="Withdraw"
            call={() => withdraw(opened)}
            onClose={close}
          />
        ))}
    </PlantPage>
  );
}
