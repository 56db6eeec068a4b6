import {stands} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button, type ButtonLook} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {type Offer, offerLabel} from '@/screens/orders/offers';
import type {OrderActions} from '@/screens/orders/useOrderActions';

interface ActionsProps {
  order: ShownOrder;
  actions: OrderActions;
}

const ANSWERS: Partial<Record<Offer, string>> = {close: 'Yes, close', reopen: 'No, reopen'};

/** The one next thing for this person, large and last, with the other actions beside it. */
export function ActionBar({order, actions, wide}: ActionsProps & {wide: boolean}): ReactElement {
  const asked = stands(order, useMe(), 'requester') && order.status === 'resolved';
  const nextLook: ButtonLook = actions.next === 'close' ? 'success' : 'primary';
  const [nextStyle, otherStyle] = wide ? [styles.wideNext] : [styles.next, styles.other];
  return (
    <Row wrap style={styles.bar}>
      {asked && (
        <AppText kind="lead" style={wide ? styles.beside : styles.above}>
          Is it fixed?
        </AppText>
      )}
      {actions.pinned.map(offer => (
        <Button
          // As one button from step to step, it keeps the keyboard's focus.
          key={offer === actions.next ? 'next' : offer}
          large
          label={(asked && ANSWERS[offer]) || offerLabel(offer)}
          look={offer === actions.next ? nextLook : 'grey'}
          onPress={() => actions.begin(offer)}
          style={offer === actions.next ? nextStyle : otherStyle}
        />
      ))}
    </Row>
  );
}

export function OtherActions({actions}: Pick<ActionsProps, 'actions'>): ReactElement | null {
  return actions.rest.length === 0 ? null : (
    <Row wrap>
      {actions.rest.map(offer => (
        <Button
          key={offer}
          look={offer === 'cancel' ? 'caution' : 'tinted'}
          label={offer === 'cancel' ? 'Cancel this request' : offerLabel(offer)}
          onPress={() => actions.begin(offer)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'flex-end'},
  above: {width: '100%', textAlign: 'center'},
  beside: {marginRight: 12},
  next: {flexGrow: 6},
  other: {flexGrow: 1},
  wideNext: {minWidth: 240},
});
