import {type Action, LIFECYCLE, stands} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/ui/Buttons';
import {Row, useWide} from '@/components/ui/Flex';
import {AppText} from '@/components/ui/AppText';
import {useMe} from '@/data/sessionHooks';
import type {ShownOrder} from '@/sync/replay';
import type {Offer, OrderActions} from '@/screens/orders/useOrderActions';

const ANSWERS: Partial<Record<Offer, string>> = {close: 'Yes, close', reopen: 'No, reopen'};

const LABELS: Partial<Record<Offer, string>> = {reassign: 'Reassign', cancel: 'Cancel order'};

const isForward = (offer: Offer): boolean => offer !== 'reassign' && LIFECYCLE[offer].forward;

const placeOf = (offer: Offer): number => (offer === 'cancel' ? -1 : Number(isForward(offer)));

/** The one next thing for this person, large and last, with the other actions beside it. */
export function ActionBar({
  order,
  actions,
}: {
  order: ShownOrder;
  actions: OrderActions;
}): ReactElement {
  const me = useMe();
  const wide = useWide();
  const asked = order.status === 'resolved' && stands(order, me, 'requester');
  const offers = [...actions.offered].sort((a, b) => placeOf(a) - placeOf(b));
  const labelOf = (offer: Offer): string =>
    (asked && ANSWERS[offer]) || LABELS[offer] || LIFECYCLE[offer as Action].label;
  return (
    <Row wrap style={styles.bar}>
      {asked && (
        <AppText kind="lead" style={wide ? styles.beside : styles.above}>
          Is it fixed?
        </AppText>
      )}
      {offers.map(offer => (
        <Button
          // As one button from step to step, it keeps the keyboard's focus.
          key={isForward(offer) ? 'next' : offer}
          large
          label={labelOf(offer)}
          look={isForward(offer) ? (offer === 'close' ? 'success' : 'primary') : 'grey'}
          onPress={() => actions.begin(offer)}
          style={
            wide
              ? isForward(offer) && styles.wideNext
              : isForward(offer)
                ? styles.next
                : styles.other
          }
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
