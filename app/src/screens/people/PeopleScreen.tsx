import {type Invite, type Member, searcher, searchKey} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {usePendingInvitesQuery, withdrawInvite} from '../../api/people/peopleCalls';
import {AskThenCall} from '../../components/plant/AskThenCall';
import {PlantPage} from '../../components/plant/PlantPage';
import {RecordTile, RecordName} from '../../components/plant/RecordTile';
import {Banner} from '../../components/ui/Banner';
import {Blank} from '../../components/ui/Blank';
import {Button} from '../../components/ui/Buttons';
import type {TableColumn} from '../../components/ui/DataTable';
import {Column, Row} from '../../components/ui/Flex';
import {GlyphTile} from '../../components/ui/Glyph';
import {Mail, Users} from '../../components/ui/glyphs';
import {PagedList} from '../../components/ui/PagedList';
import {Avatar, Pill} from '../../components/ui/Pill';
import {SearchBox} from '../../components/ui/TextBox';
import {showToast} from '../../components/ui/toasts';
import {Txt} from '../../components/ui/Txt';
import {useMembers} from '../../data/directoryHooks';
import {fetchingOf} from '../../data/fetchingOf';
import {useMoney, useOnline, useWorkspace} from '../../data/workspaceHooks';
import {dateText} from '../../format/dates';
import {capitalized, counted} from '../../format/words';
import {MemberSheet} from './components/MemberSheet';

type Seat = Member | Invite;

const joined = (seat: Seat): seat is Member => 'active' in seat;

const namesOf = (seat: Seat): {name: string; detail: string} =>
  joined(seat)
    ? {name: seat.name, detail: seat.email}
    : {name: seat.email, detail: `Invited on ${dateText(seat.createdAt)}`};

const faceOf = (seat: Seat): ReactElement =>
  joined(seat) ? <Avatar name={seat.name} /> : <GlyphTile shape={Mail} size={36} />;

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

export function PeopleScreen(): ReactElement {
  const navigation = useNavigation();
  const {http, mirror} = useWorkspace();
  const money = useMoney();
  const online = useOnline();
  const {members, ...progress} = useMembers();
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
    await withdrawInvite(http, id).finally(() => mirror.refreshQuietly('people'));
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
        <SearchBox label="Search name, e-mail or role" value={search} onChange={setSearch} />
      </Row>
      {online && inviting.error && !progress.error && (
        <Banner tone="amber" title="Couldn’t load the pending invites" message={inviting.error}>
          <Button look="white" label="Retry" onPress={inviting.refresh} />
        </Banner>
      )}
      <Txt kind="meta" quiet>
        {counted(members.length, 'user')}
        {invites.length > 0 && ` · ${counted(invites.length, 'pending invite')}`}
      </Txt>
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
              <Txt kind="small">
                {[capitalized(seat.role), rateOf(seat)].filter(Boolean).join(' · ')}
              </Txt>
              {markOf(seat)}
            </Row>
          </RecordTile>
        )}
        table={{columns: columnsWith(rateOf), onOpen: setOpened, rowTestID: 'person-row'}}
        onClearFilters={search ? () => setSearch('') : undefined}
        empty={<Blank glyph={Users} title="No users yet" message="Invite your team by e-mail." />}
      />
      {opened &&
        (joined(opened) ? (
          <MemberSheet member={opened} onClose={close} />
        ) : (
          <AskThenCall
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
