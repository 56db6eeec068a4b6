import type {Order} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppIcon} from '@/components/ui/AppIcon';
import {Row} from '@/components/ui/Flex';
import {Square, SquareCheck} from '@/components/ui/icons';
import {itemState} from '@/screens/print/orderWords';
import {colors} from '@/theme/tokens';
import {PaperText} from './Paper';

export function PaperChecklist({order}: {order: Order}): ReactElement {
  return (
    <>
      {order.checklist.map((item, place) => (
        <Row key={place} top gap="xs">
          <AppIcon shape={item.done ? SquareCheck : Square} size={15} color={colors.ink} />
          <PaperText style={styles.item}>{`${item.text} · ${itemState(item)}`}</PaperText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({item: {flex: 1}});
