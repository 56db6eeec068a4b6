import type {OrderRow} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/ui/AppIcon';
import {Image as ImageIcon} from '@/components/ui/icons';
import {useStoredPhoto} from '@/data/photoHooks';
import {colors, space} from '@/theme/tokens';

const SIZE = 44;

function Thumb(photo: {id: string; workOrderId: string}): ReactElement {
  const source = useStoredPhoto(photo);
  return (
    <View role="img" aria-label="Photo" style={styles.frame}>
      <AppIcon shape={ImageIcon} color={colors.secondary} />
      {source && <Image aria-hidden source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** The first photo of the problem, if it has one. */
export function OrderThumb({
  order,
}: {
  order: Pick<OrderRow, 'id' | 'photoId'>;
}): ReactElement | null {
  return order.photoId ? (
    <Thumb key={order.photoId} id={order.photoId} workOrderId={order.id} />
  ) : null;
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: space.sm,
    backgroundColor: colors.placeholder,
  },
});
