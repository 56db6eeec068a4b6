import {isFinal, type OrderRow} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DecisionButton} from '@/components/plant/triage/DecisionButton';
import {type Decision, decisionsFor} from '@/components/plant/triage/decisions';
import {AppText} from '@/components/ui/AppText';
import {Button, IconButton} from '@/components/ui/Buttons';
import {Row, useWide} from '@/components/ui/Flex';
import {X} from '@/components/ui/icons';
import {useMe} from '@/data/sessionHooks';
import type {Selection} from '@/screens/orderList/useSelection';

interface SelectionBarProps {
  selection: Selection;
  listed: OrderRow[];
  onChoose(decision: Decision): void;
}

export function SelectionBar({selection, listed, onChoose}: SelectionBarProps): ReactElement {
  const me = useMe();
  const wide = useWide();
  const {orders} = selection;
  const rest = listed.filter(order => !isFinal(order.status) && !selection.has(order));
  return (
    <Row wrap spread role="group" aria-label="Selected orders" style={styles.bar}>
      <Row wrap gap="xs">
        <IconButton bare label="Clear selection" icon={X} onPress={() => selection.set([])} />
        <AppText kind="lead" aria-live="polite">
          {orders.length.toLocaleString()} selected
        </AppText>
        {rest.length > 0 && (
          <Button
            look="link"
            label={`Select all ${(orders.length + rest.length).toLocaleString()}`}
            onPress={() => selection.set([...orders, ...rest])}
          />
        )}
      </Row>
      <Row wrap style={!wide && styles.line}>
        {decisionsFor(orders, me).map(decision => (
          <DecisionButton key={decision} decision={decision} onPress={() => onChoose(decision)} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({bar: {rowGap: 0}, line: {width: '100%'}});
