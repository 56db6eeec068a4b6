import {type Invite, userSearcher, wayInOf} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {ImportExport} from '@/components/plant/ImportExport';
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
import {Avatar} from '@/components/ui/Pill';
import {SearchField} from '@/components/ui/InputField';
import {showToast} from '@/components/ui/toasts';
import {AppText} from '@/components/ui/AppText';
import {useUsers} from '@/data/directoryHooks';
import {useMoney, useOnline} from '@/data/sessionHooks';
import {useInvites, useWithdrawInvite} from '@/data/userHooks';
import {dateText} from '@/format/dates';
import {capitalized, counted} from '@/format/words';
import {joined, type Seat, SeatStatus} from './components/SeatStatus';
import {UserSheet} from './components/UserSheet';

const namesOf = (seat: Seat): {name: string; detail: string} =>
  joined(seat)
    ? {name: seat.name, detail: wayInOf(seat)}
    : {name: seat.email, detail: `Invited on ${dateText(seat.createdAt)}`};

const faceOf = (seat: Seat): ReactElement =>
  joined(seat) ? <Avatar name={seat.name} /> : <IconTile shape={Mail} size={36} />;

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
  {title: 'Status', flex: 1.5, cell: seat => <SeatStatus seat={seat} />},
];

export function UserListScreen(): ReactElement {
  const navigation = useNavigation();
  const withdrawInvite = useWithdrawInvite();
  const money = useMoney();
  const online = useOnline();
  const {members, ...progress} = useUsers();
  const {invites, ...inviting} = useInvites();
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Seat>();
  const close = (): void => setOpened(undefined);

  const seats = [
    ...invites,
    ...members.filter(member => member.active),
    ...members.filter(member => !member.active),
  ].filter(userSearcher(search));
  const rateOf = (seat: Seat): string | undefined =>
    seat.role === 'requester' ? undefined : `${money(seat.hourlyRate)} / h`;

  async function withdraw({id, email}: Invite): Promise<void> {
    await withdrawInvite(id);
    showToast({tone: 'success', title: 'Invite withdrawn', message: email});
  }

  return (
    <PlantPage
      needsConnection
      title="Users"
      scroll={false}
      addInHeader
      actions={<ImportExport kind="users" filters={{q: search}} />}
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
              <SeatStatus seat={seat} />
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
