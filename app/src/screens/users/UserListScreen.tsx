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
import {AppText, Caption} from '@/components/ui/AppText';
import {useUsers} from '@/data/directoryHooks';
import {useMoney, useOnline} from '@/data/sessionHooks';
import {useInvites, useWithdrawInvite} from '@/data/userHooks';
import {dateText} from '@/format/dates';
import {capitalized, counted, dotted} from '@/format/words';
import {isMember, type UserOrInvite, UserStatus} from './components/UserStatus';
import {UserSheet} from './components/UserSheet';

const namesOf = (user: UserOrInvite): {name: string; detail: string} =>
  isMember(user)
    ? {name: user.name, detail: wayInOf(user)}
    : {name: user.email, detail: `Invited on ${dateText(user.createdAt)}`};

const avatarOf = (user: UserOrInvite): ReactElement =>
  isMember(user) ? <Avatar name={user.name} /> : <IconTile shape={Mail} size={36} />;

const columnsWith = (
  rateOf: (user: UserOrInvite) => string | undefined,
): TableColumn<UserOrInvite>[] => [
  {
    title: 'Name',
    flex: 5,
    cell: user => (
      <Row gap="md">
        {avatarOf(user)}
        <Column fill>
          <RecordName {...namesOf(user)} />
        </Column>
      </Row>
    ),
  },
  {title: 'Role', flex: 2, cell: user => capitalized(user.role)},
  {title: 'Hourly rate', flex: 2, cell: user => rateOf(user) ?? '—'},
  {title: 'Status', flex: 1.5, cell: user => <UserStatus user={user} />},
];

export function UserListScreen(): ReactElement {
  const navigation = useNavigation();
  const withdrawInvite = useWithdrawInvite();
  const money = useMoney();
  const online = useOnline();
  const {members, ...progress} = useUsers();
  const {invites, ...inviting} = useInvites();
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<UserOrInvite>();
  const close = (): void => setOpened(undefined);

  const users = [
    ...invites,
    ...members.filter(member => member.active),
    ...members.filter(member => !member.active),
  ].filter(userSearcher(search));
  const rateOf = (user: UserOrInvite): string | undefined =>
    user.role === 'requester' ? undefined : `${money(user.hourlyRate)} / h`;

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
      <Caption>
        {counted(members.length, 'user')}
        {invites.length > 0 && ` · ${counted(invites.length, 'pending invite')}`}
      </Caption>
      <PagedList<UserOrInvite>
        {...progress}
        items={progress.loading || progress.error ? [] : users}
        card={user => (
          <RecordTile
            testID="person-row"
            {...namesOf(user)}
            leading={avatarOf(user)}
            onPress={() => setOpened(user)}
          >
            <Row wrap spread>
              <AppText kind="small">{dotted(capitalized(user.role), rateOf(user))}</AppText>
              <UserStatus user={user} />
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
        (isMember(opened) ? (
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
