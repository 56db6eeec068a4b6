import {durationText, entriesAreOpen, isFinal, type LateEntry} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {machineLine} from '@/components/plant/orderWords';
import {StoredPicture} from '@/components/plant/photos/PhotoThumb';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {AppText} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {GlassPanel} from '@/components/ui/Glass';
import {CircleCheck} from '@/components/ui/icons';
import {Facts} from '@/components/ui/Section';
import {useNameOf} from '@/data/directoryHooks';
import {useBookLateEntry, useLateEntry} from '@/data/lateEntryHooks';
import {useOrder} from '@/data/orderHooks';
import {useMe, useMoney} from '@/data/sessionHooks';
import {dateTimeText} from '@/format/dates';
import {figureText} from '@/format/numbers';
import {subjectOf} from '@/format/words';
import {colors, radii} from '@/theme/tokens';

const TITLE = 'Late entry';

function LateEntryPage({entry}: {entry: LateEntry}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const money = useMoney();
  const sender = useNameOf()(entry.byUserId);
  const {order} = useOrder(entry.workOrderId);
  const book = useBookLateEntry();
  const minutes = entry.logs.reduce((all, log) => all + log.minutes, 0);
  const costs = minutes > 0 || entry.parts.length > 0;
  const waiting = order && !entry.bookedAt && (costs || entry.photos.length > 0);
  const bookable = waiting && (costs ? entriesAreOpen(order, me) : !isFinal(order.status));

  return (
    <PlantPage
      narrow
      needsConnection
      title={TITLE}
      subtitle="It arrived too late to go on its order by itself"
      footer={
        bookable && (
          <AsyncButton
            large

            label={minutes > 0 ? `Book ${durationText(minutes)} to ${sender}` : 'Add to the order'}
            failedTitle="It was not booked"
            onPress={() => book(entry.id)}
          />
        )
      }
    >
      {entry.bookedAt && (
        <Banner
          tone="green"
          icon={CircleCheck}
          title="Booked"
          message={dateTimeText(entry.bookedAt)}
        />
      )}
      {waiting && !bookable && (
        <Banner
          tone="amber"
          title="It cannot be booked"
          message={
            isFinal(order.status)
              ? 'The order is final. Open it and follow it up to record this work.'
              : 'Time and parts can be booked once work on the order has started.'
          }
        />
      )}
      <GlassPanel>
        <Facts
          facts={[
            {label: 'Machine', value: order && machineLine(order)},
            {label: 'From', value: sender},
            {label: 'Done', value: dateTimeText(entry.doneAt)},
            {label: 'Time', value: minutes > 0 && durationText(minutes)},
            {
              label: 'Parts',
              value: entry.parts
                .map(
                  ({quantity, name = 'part', unitCost}) =>
                    `${figureText(quantity)} × ${name}${unitCost ? ` at ${money(unitCost)}` : ''}`,
                )
                .join('\n'),
            },
          ]}
        />
        <AppText>{entry.text}</AppText>
        {order && (
          <Button
            look="tinted"
            label={`Open ${subjectOf(order)}`}
            onPress={() => navigation.navigate('Order', {id: order.id})}
          />
        )}
      </GlassPanel>
      {entry.photos.map(({id}, index) => (
        <View key={id} style={styles.photo}>
          <StoredPicture whole label={`Photo ${index + 1}`} photo={{id, lateEntryId: entry.id}} />
        </View>
      ))}
    </PlantPage>
  );
}

/** Work that someone could no longer put on its order, for a manager to book. */
export function LateEntryScreen({route}: PushedProps<'LateEntry'>): ReactElement {
  const {entry, ...fetching} = useLateEntry(route.params.id);
  return entry ? <LateEntryPage entry={entry} /> : <MissingRecord title={TITLE} {...fetching} />;
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.zone,
    backgroundColor: colors.ink,
  },
});
