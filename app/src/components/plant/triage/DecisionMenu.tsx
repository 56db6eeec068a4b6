import {type Change, type OrderRow, PRIORITIES, type Priority, type UserRecord} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {FormProblem} from '@/components/plant/FormFields';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Chip, ChipCloud} from '@/components/ui/Chips';
import {FieldFrame} from '@/components/ui/FieldFrame';
import {Row} from '@/components/ui/Flex';
import {Users} from '@/components/ui/icons';
import {Sheet} from '@/components/ui/Sheet';
import {useArmed} from '@/components/ui/useArmed';
import {failureText} from '@/data/failures';
import {statusChange} from '@/data/statusChange';
import {capitalized} from '@/format/words';
import {CrewList} from './CrewList';
import {DecidedOrders} from './DecidedOrders';
import {DecisionButton} from './DecisionButton';
import {type Decision, type DecisionSheetProps, ordersName, useDecide} from './decisions';

interface DecisionMenuProps extends DecisionSheetProps {
  decisions: Decision[];
  /** Goes on to a decision that has a sheet of its own. */
  onChoose(decision: Decision): void;
}

/** A tap on a technician or a priority decides at once. What is final asks first. */
export function DecisionMenu({
  orders,
  decisions,
  onChoose,
  onDecided,
  onClose,
}: DecisionMenuProps): ReactElement {
  const navigation = useNavigation();
  const decide = useDecide();
  const armed = useArmed(true);
  const deciding = useRef(false);
  const [problem, setProblem] = useState<string>();
  const [only] = orders.length === 1 ? orders : [];
  // Ticked among Open requests, a job that someone already has is refused, and not taken from them.
  const reassigns = orders.every(order => order.status !== 'open');
  const finals = decisions.filter(decision => decision !== 'assign' && decision !== 'priority');

  async function apply(past: string, changeOf: (order: OrderRow) => Change): Promise<void> {
    if (!deciding.current) {
      deciding.current = true;
      try {
        const result = await decide(orders, past, changeOf);
        (onDecided ?? onClose)(result);
      } catch (error) {
        setProblem(failureText(error));
        deciding.current = false;
      }
    }
  }

  const assign = ({id, name}: UserRecord): Promise<void> =>
    apply(`assigned to ${name}`, order =>
      reassigns
        ? {type: 'edit', body: {assigneeIds: [id], replaces: order.assigneeIds}}
        : statusChange(order, 'assign', {
            assigneeIds: [id],
            priority: order.priority,
            replacesPriority: order.priority,
          }),
    );

  const prioritize = (priority: Priority): Promise<void> =>
    apply(`made ${capitalized(priority)}`, order => ({
      type: 'edit',
      body: {priority, replacesPriority: order.priority},
    }));

  return (
    <Sheet title={only ? `Decide on ${ordersName(orders)}` : ordersName(orders)} onClose={onClose}>
      <FormProblem form={{problem}} />
      <DecidedOrders orders={orders}>
        {order =>
          only?.description && (
            <AppText kind="small" numberOfLines={3}>
              {order.description}
            </AppText>
          )
        }
      </DecidedOrders>
      {finals.length > 0 && (
        <Row wrap>
          {finals.map(decision => (
            <DecisionButton key={decision} decision={decision} onPress={() => onChoose(decision)} />
          ))}
        </Row>
      )}
      {decisions.includes('priority') && (
        <FieldFrame label="Priority">
          <ChipCloud>
            {PRIORITIES.map(priority => (
              <Chip
                key={priority}
                label={capitalized(priority)}
                checked={orders.every(order => order.priority === priority)}
                disabled={!armed}
                onPress={() => prioritize(priority)}
              />
            ))}
          </ChipCloud>
        </FieldFrame>
      )}
      {decisions.includes('assign') && (
        <FieldFrame label={reassigns ? 'Reassign to' : 'Assign to'}>
          <CrewList disabled={!armed} onPress={assign} />
          {only && (
            <Button
              look="link"
              label="Choose a team or a due date"
              icon={Users}
              onPress={() => {
                onClose();
                navigation.navigate('Assign', {id: only.id});
              }}
            />
          )}
        </FieldFrame>
      )}
    </Sheet>
  );
}
