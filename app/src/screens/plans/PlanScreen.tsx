import {ACTIVE_STATUSES} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {generateNow, planWriter} from '../../api/plans/planCalls';
import {AbsentRecord} from '../../components/plant/AbsentRecord';
import {AskThenCall} from '../../components/plant/AskThenCall';
import {assetLine} from '../../components/plant/AssetChooser';
import {AssetMark, PriorityMark} from '../../components/plant/Marks';
import {OrderCard} from '../../components/plant/OrderCard';
import {PlantPage} from '../../components/plant/PlantPage';
import type {PushedProps} from '../../components/plant/routing';
import {Banner} from '../../components/ui/Banner';
import {Button} from '../../components/ui/Buttons';
import {Column, Row} from '../../components/ui/Flex';
import {GlyphTile} from '../../components/ui/Glyph';
import {Factory, Pencil, Play, Square, Trash, Users} from '../../components/ui/glyphs';
import {OptionRow} from '../../components/ui/OptionRow';
import {GlyphLine} from '../../components/ui/Pill';
import {type Fact, Facts, Section} from '../../components/ui/Section';
import {showToast} from '../../components/ui/toasts';
import {Toggle} from '../../components/ui/Toggles';
import {Txt} from '../../components/ui/Txt';
import {useOrderList} from '../../data/orderHooks';
import {useAttempt} from '../../data/useAttempt';
import {useNow} from '../../data/useNow';
import {useWorkspace} from '../../data/workspaceHooks';
import {clockText, whenText} from '../../format/dates';
import {meterText} from '../../format/numbers';
import {counted, subjectOf} from '../../format/words';
import {ordersSeen} from '../../redux/ordersSlice';
import {colors} from '../../theme/tokens';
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
  const {http, mirror, store} = useWorkspace();
  const generating = useAttempt();
  const switching = useAttempt();
  const [deleting, setDeleting] = useState(false);
  const {id, asset} = plan;
  const now = useNow();
  const unfinished = useOrderList({
    assetId: plan.assetId,
    status: [...ACTIVE_STATUSES],
  }).orders.find(order => order.planId === id);

  const generate = (): Promise<void> =>
    generating.run('No order was generated', async () => {
      const order = await generateNow(http, id);
      store.dispatch(ordersSeen([order]));
      await mirror.refreshQuietly('plans');
      showToast({
        tone: 'success',
        title: 'Order generated',
        message: subjectOf(order),
        action: {label: 'Open', onPress: () => navigation.navigate('Order', {id: order.id})},
      });
    });

  const setActive = (active: boolean): Promise<void> =>
    switching.run('Not saved', async () => {
      await planWriter(http).change(id, {active});
      await mirror.refreshQuietly('plans');
    });

  async function remove(): Promise<void> {
    await planWriter(http).remove(id);
    navigation.goBack();
    showToast({tone: 'success', title: 'Plan deleted'});
    await mirror.refreshQuietly('plans');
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
          glyph={Pencil}
          onPress={() => navigation.navigate('PlanForm', {id})}
        />
      }
      footer={
        generates(plan) && (
          <Button
            large
            label="Generate now"
            glyph={Play}
            busy={generating.busy}
            onPress={generate}
          />
        )
      }
    >
      <Column gap="sm">
        <Txt kind="title" heading={2}>
          {plan.title}
        </Txt>
        <Row wrap>
          <PlanMark plan={plan} />
          <PriorityMark priority={plan.priority} />
        </Row>
      </Column>
      {plan.stranded && (
        <Banner
          tone="amber"
          glyph={Users}
          title={`${plan.technicianName} can no longer take work`}
          message="New orders stay unassigned until you edit the plan and choose someone else."
        />
      )}
      {asset && (
        <OptionRow
          flush
          label={asset.name}
          detail={assetLine(asset)}
          leading={<GlyphTile shape={Factory} />}
          trailing={<AssetMark status={asset.status} />}
          onPress={() => navigation.navigate('Asset', {id: asset.id})}
        />
      )}
      {unfinished && (
        <Section ruled title="Its current order">
          <OrderCard order={unfinished} now={now} />
          <Txt kind="meta" quiet>
            The plan raises no other until this one is resolved or cancelled.
          </Txt>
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
          <GlyphLine key={index} glyph={Square} kind="body" color={colors.ink}>
            {item}
          </GlyphLine>
        ))}
        {plan.checklist.length === 0 && <Txt quiet>This plan has no checklist.</Txt>}
      </Section>
      <Row>
        <Button
          look="caution"
          label="Delete plan"
          glyph={Trash}
          onPress={() => setDeleting(true)}
        />
      </Row>
      {deleting && (
        <AskThenCall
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
    <AbsentRecord title="Plan" {...fetching} />
  );
}
