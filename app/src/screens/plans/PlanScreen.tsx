import {ACTIVE_STATUSES} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {AsyncButton} from '@/components/plant/AsyncButton';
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
import {Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {AppText, Caption} from '@/components/ui/AppText';
import {useOrderList} from '@/data/orderHooks';
import {
  generates,
  type ShownPlan,
  useDeletePlan,
  useGenerateOrder,
  usePlan,
} from '@/data/planHooks';
import {useNow} from '@/data/useNow';
import {assetLine, subjectOf} from '@/format/words';
import {colors} from '@/theme/tokens';
import {PlanMark} from './components/PlanRows';
import {ScheduleSection} from './components/ScheduleSection';

interface PlanPageProps {
  plan: ShownPlan;
  refresh(): void;
  onDelete(): void;
}

function PlanPage({plan, refresh, onDelete}: PlanPageProps): ReactElement {
  const navigation = useNavigation();
  const generateOrder = useGenerateOrder();
  const {id, asset} = plan;
  const now = useNow();
  const unfinished = useOrderList({
    assetId: plan.assetId,
    status: [...ACTIVE_STATUSES],
  }).orders.find(order => order.planId === id);

  async function generate(): Promise<void> {
    const order = await generateOrder(id);
    showToast({
      tone: 'success',
      title: 'Order generated',
      message: subjectOf(order),
      action: {label: 'Open', onPress: () => navigation.navigate('Order', {id: order.id})},
    });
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
          <AsyncButton
            large
            label="Generate now"
            icon={Play}
            failedTitle="No order was generated"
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
          <Caption>The plan raises no other until this one is resolved or cancelled.</Caption>
        </Section>
      )}
      <ScheduleSection plan={plan} unfinished={unfinished !== undefined} />
      <Section ruled title="Checklist">
        {plan.checklist.map((item, index) => (
          <IconLine key={index} icon={Square} kind="body" color={colors.ink}>
            {item}
          </IconLine>
        ))}
        {plan.checklist.length === 0 && <AppText quiet>This plan has no checklist.</AppText>}
      </Section>
      <Row>
        <Button look="caution" label="Delete plan" icon={Trash} onPress={onDelete} />
      </Row>
    </PlantPage>
  );
}

export function PlanScreen({navigation, route}: PushedProps<'Plan'>): ReactElement {
  const {plan, ...fetching} = usePlan(route.params.id);
  const deletePlan = useDeletePlan();
  // A deleted plan leaves the device before its question has closed.
  const [deleting, setDeleting] = useState<ShownPlan>();
  const shown = plan ?? deleting;
  if (!shown) {
    return <MissingRecord title="Plan" {...fetching} />;
  }
  return (
    <>
      <PlanPage
        key={shown.id}
        plan={shown}
        refresh={fetching.refresh}
        onDelete={() => setDeleting(shown)}
      />
      {deleting && (
        <ConfirmAction
          title={`Delete ${shown.title}?`}
          message="It generates no more orders. Those that it has generated stay."
          label="Delete"
          call={() =>
            deletePlan(shown.id).then(() => showToast({tone: 'success', title: 'Plan deleted'}))
          }
          onDone={navigation.goBack}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}
