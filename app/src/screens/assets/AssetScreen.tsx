import {ACTIVE_STATUSES, type Asset, isActive, type OrderFilter, STATUSES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {Pencil, Wrench} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';
import {useAsset} from '@/data/assetHooks';
import {useOrderList} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {ListedSection} from '@/screens/home/components/OrdersSection';
import {AssetPlans} from '@/screens/plans/AssetPlans';
import {AssetFacts} from './components/AssetFacts';
import {AssetHeading} from './components/AssetHeading';
import {AssetRemoval} from './components/AssetRemoval';
import {jobsToVerify, ScannedJobs} from './components/ScannedJobs';
import {useFreshScan} from './useFreshScan';

type Props = PushedProps<'Asset'>;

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
  const {scan, spend} = useFreshScan(props);
  const current: OrderFilter = {assetId: asset.id, status: [...ACTIVE_STATUSES], sort: 'urgency'};
  const past: OrderFilter = {assetId: asset.id, status: FINISHED};
  const active = useOrderList(current);
  const history = useOrderList(past, 2 * HISTORY_SHOWN);
  const jobs = scan ? jobsToVerify(active.orders, me) : [];
  const none = (words: string): ReactElement => (
    <AppText quiet>{history.local ? 'None on this device.' : words}</AppText>
  );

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
            onPress={() => navigation.navigate('NewRequest', {assetId: asset.id})}
          />
        )
      }
    >
      <AssetHeading asset={asset} />
      {scan && <ScannedJobs jobs={jobs} scan={scan} onVerified={spend} />}
      <ListedSection
        title={manager ? 'Active orders' : 'Your active orders'}
        filter={current}
        list={active}
        most={10}
        empty={none(
          manager ? 'No work is waiting on this machine.' : 'You have none on this machine.',
        )}
      />
      <AssetFacts asset={asset} />
      {manager && <AssetPlans asset={asset} />}
      <ListedSection
        title="Order history"
        filter={past}
        list={history}
        most={HISTORY_SHOWN}
        empty={none(manager ? 'No finished orders yet.' : 'You have no finished orders here.')}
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
