import {
  ACTIVE_STATUSES,
  type Asset,
  isActive,
  mayWarn,
  type OrderFilter,
  STATUSES,
  takesWork,
} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {MachineFixes} from '@/components/plant/machine/MachineFixes';
import {MachineNotes} from '@/components/plant/machine/MachineNotes';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {useFreshScan} from '@/components/plant/useFreshScan';
import {Button} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {Pencil, Wrench} from '@/components/ui/icons';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {AppText} from '@/components/ui/AppText';
import {useAsset} from '@/data/assetHooks';
import {useOrderList} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {ListedSection} from '@/screens/home/components/OrdersSection';
import {AssetFacts} from './components/AssetFacts';
import {AssetHeading} from './components/AssetHeading';
import {AssetRemoval} from './components/AssetRemoval';
import {CrewActions} from './components/CrewActions';
import {EditableWarning} from './components/EditableWarning';
import {jobsAtHand, ScannedJob} from './components/ScannedJobs';

type Props = PushedProps<'Asset'>;

const AssetPlans = lazyComponent(
  async () => (await import('@/screens/plans/AssetPlans')).AssetPlans,
  Nothing,
);
const AssetFigures = lazyComponent(
  async () => (await import('@/screens/analytics/AssetFigures')).AssetFigures,
  Nothing,
);

const FINISHED = STATUSES.filter(status => !isActive(status));
const HISTORY_SHOWN = 5;

function AssetPage({
  asset,
  refresh,
  ...props
}: Props & {asset: Asset; refresh(): void}): ReactElement {
  const {navigation} = props;
  const me = useMe();
  const wide = useWide();
  const manager = me.role === 'manager';
  const {scan} = useFreshScan(props);
  const [verifiedIds, setVerifiedIds] = useState<string[]>([]);
  const current: OrderFilter = {assetId: asset.id, status: [...ACTIVE_STATUSES], sort: 'urgency'};
  const past: OrderFilter = {assetId: asset.id, status: FINISHED};
  const active = useOrderList(current);
  const history = useOrderList(past, 2 * HISTORY_SHOWN);
  const jobs = scan
    ? jobsAtHand(active.orders, me).filter(({id}) => !verifiedIds.includes(id))
    : [];
  const others = active.orders.filter(order => !jobs.includes(order));
  // Others see only a part of a machine's orders, so an empty list would tell them nothing.
  const none = (words: string): ReactElement | false =>
    manager && <AppText quiet>{history.local ? 'None on this device.' : words}</AppText>;

  return (
    <PlantPage
      title="Asset"
      onRefresh={() => [refresh, active.refresh, history.refresh].forEach(again => again())}
      actions={
        manager && (
          <Button
            look="white"
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('AssetForm', {id: asset.id})}
          />
        )
      }
      footer={
        asset.status !== 'archived' && (
          <Button
            large
            look={jobs.length > 0 ? 'tinted' : 'primary'}
            label="Report a problem"
            icon={Wrench}
            style={wide && styles.atEnd}
            onPress={() => navigation.navigate('NewRequest', {assetId: asset.id, ...scan})}
          />
        )
      }
    >
      <AssetHeading asset={asset} warning={<EditableWarning assetId={asset.id} />} />
      {scan &&
        jobs.map(job => (
          <ScannedJob
            key={job.id}
            job={job}
            scan={scan}
            onVerified={() => setVerifiedIds(ids => [...ids, job.id])}
          />
        ))}
      <ListedSection
        title={manager || takesWork(me) ? 'Active orders' : 'Your active orders'}
        filter={current}
        list={{...active, orders: others}}
        most={10}
        empty={jobs.length === 0 && none('No work is waiting on this machine.')}
      />
      {mayWarn(me) && <CrewActions asset={asset} />}
      <MachineFixes assetId={asset.id} />
      <MachineNotes assetId={asset.id} />
      <AssetFacts asset={asset} />
      {manager && <AssetFigures asset={asset} />}
      {manager && <AssetPlans asset={asset} />}
      <ListedSection
        title="Order history"
        filter={past}
        list={history}
        most={HISTORY_SHOWN}
        empty={none('No finished orders yet.')}
      />
      {manager && asset.status !== 'archived' && (
        <AssetRemoval asset={asset} hasOrders={active.orders.length + history.orders.length > 0} />
      )}
    </PlantPage>
  );
}

export function AssetScreen(props: Props): ReactElement {
  const {asset, ...fetching} = useAsset(props.route.params.id);
  return asset ? (
    <AssetPage key={asset.id} {...props} asset={asset} refresh={fetching.refresh} />
  ) : (
    <MissingRecord title="Asset" {...fetching} />
  );
}

const styles = StyleSheet.create({atEnd: {alignSelf: 'flex-end', minWidth: 280}});
