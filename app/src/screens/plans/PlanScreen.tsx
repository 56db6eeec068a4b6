import {ACTIVE_STATUSES} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {generateNow, planWriter} from '@/api/plans/planCalls';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {assetLine} from '@/components/plant/AssetChooser';
import {AssetStatusBadge, PriorityBadge} from '@/components/plant/Badges';
import {OrderCard} from '@/components/plant/OrderCard';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {IconTile} from '@/components/ui/AppIcon';
import {Factory, Pencil, Play, Square, Trash, Users} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {IconLine} from '@/components/ui/Pill';
import {type Fact, Facts, Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {Toggle} from '@/components/ui/Toggles';
import {AppText} from '@/components/ui/AppText';
import {useOrderList} from '@/data/orderHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useNow} from '@/data/useNow';
import {useUserSession} from '@/data/sessionHooks';
import {clockText, whenText} from '@/format/dates';
import {meterText} from '@/format/numbers';
import {counted, subjectOf} from '@/format/words';
import {ordersSeen} from '@/redux/ordersSlice';
import {colors} from '@/theme/tokens';
import {PlanMark, PlanTechnician} from './components/PlanRows';
import {generates, type ShownPlan, usePlan} from './planHooks';
import {intervalText, nextDueText} from './planWords';

const factsOf = (plan: ShownPlan): Fact[] => [
  {
    label: 'Next due',
    value: nextDueText(plan) + (plan.nextDueAt ? `, ${clockText(plan.nextDueAt)}` : ''),
  },
  {label: 'Interval', value: intervalText(plan)},
  plan.nextDueAt
    ? {label: 'Lead time', value: counted(plan.leadDays, 'day')}
    : {label: 'Hour meter', value: meterText(plan.asset?.meterHours ?? null)},
  {label: 'Last generated', value: plan.lastGeneratedAt ? whenText(plan.lastGeneratedAt) : 'Never'},
  {label: 'Technician', value: <PlanTechnician plan={plan} />},
];

function PlanPage({plan, refresh}: {plan: ShownPlan; refresh(): void}): ReactElement {
  const navigation = useNavigation();
  const {client, cacheSync, store} = useUserSession();
  const generating = useAsyncAction();
  const switching = useAsyncAction();
  const [deleting, setDeleting] = useState(false);
  const {id, asset} = plan;
  const now = useNow();
  const unfinished = useOrderList({
    assetId: plan.assetId,
    status: [...ACTIVE_STATUSES],
  }).orders.find(order => order.planId === id);

  const generate = (): Promise<void> =>
    generating.run('No order was generated', async () => {
      const order = await generateNow(client, id);
      store.dispatch(ordersSeen([order]));
      await cacheSync.refreshQuietly('plans');
      showToast({
        tone: 'success',
        title: 'Order generated',
        message: subjectOf(order),
        action: {label: 'Open', onPress: () => navigation.navigate('Order', {id: order.id})},
      });
    });

  const setActive = (active: boolean): Promise<void> =>
    switching.run('Not saved', async () => {
      await planWriter(client).change(id, {active});
      await cacheSync.refreshQuietly('plans');
    });

  async function remove(): Promise<void> {
    await planWriter(client).remove(id);
    navigation.goBack();
    showToast({tone: 'success', title: 'Plan deleted'});
    await cacheSync.refreshQuietly('plans');
  }

  return (
    <PlantPage
      narrow
      needsConnection
      title="Plan"
      onRefresh={refresh}
      actions={
        <Button
          look="white"
          label="Edit"
          icon={Pencil}
          onPress={() => navigation.navigate('PlanForm', {id})}
        />
      }
      footer={
        generates(plan) && (
          <Button
            large
            label="Generate now"
            icon={Play}
            busy={generating.busy}
            onPress={generate}
          />
        )
      }
    >
      <Column gap="sm">
        <AppText kind="title" heading={2}>
          {plan.title}
        </AppText>
        <Row wrap>
          <PlanMark plan={plan} />
          <PriorityBadge priority={plan.priority} />
        </Row>
      </Column>
      {plan.stranded && (
        <Banner
          tone="amber"
          icon={Users}
          title={`${plan.technicianName} can no longer take work`}
          message="New orders stay unassigned until you edit the plan and choose someone else."
        />
      )}
      {asset && (
        <OptionRow
          flush
          label={asset.name}
          detail={assetLine(asset)}
          leading={<IconTile shape={Factory} />}
          trailing={<AssetStatusBadge status={asset.status} />}
          onPress={() => navigation.navigate('Asset', {id: asset.id})}
        />
      )}
      {unfinished && (
        <Section ruled title="Its current order">
          <OrderCard order={unfinished} now={now} />
          <AppText kind="meta" quiet>
            The plan raises no other until this one is resolved or cancelled.
          </AppText>
        </Section>
      )}
      <Section ruled title="Schedule">
        <Facts facts={factsOf(plan)} />
        <Toggle
          label="Active"
          hint="A plan generates orders only while this is on."
          value={plan.active}
          onChange={setActive}
        />
      </Section>
      <Section ruled title="Checklist">
        {plan.checklist.map((item, index) => (
          <IconLine key={index} icon={Square} kind="body" color={colors.ink}>
            {item}
          </IconLine>
        ))}
        {plan.checklist.length === 0 && <AppText quiet>This plan has no checklist.</AppText>}
      </Section>
      <Row>
        <Button look="caution" label="Delete plan" icon={Trash} onPress={() => setDeleting(true)} />
      </Row>
      {deleting && (
        <ConfirmAction
          title={`Delete ${plan.title}?`}
          message="It generates no more orders. Those that it has generated stay."
          label="Delete"
          call={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </PlantPage>
  );
}

export function PlanScreen({route}: PushedProps<'Plan'>): ReactElement {
  const {plan, ...fetching} = usePlan(route.params.id);
  return plan ? (
    <PlanPage key={plan.id} plan={plan} refresh={fetching.refresh} />
  ) : (
    <MissingRecord title="Plan" {...fetching} />
  );
}
