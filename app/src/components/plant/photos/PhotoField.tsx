import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '@/theme/tokens';
import {FieldFrame} from '@/components/ui/FieldFrame';
import {AppIcon} from '@/components/ui/AppIcon';
import {X} from '@/components/ui/icons';
import {Touchable} from '@/components/ui/Touchable';
import type {Form} from '@/components/plant/useForm';
import {useSparePhoto} from '@/data/draftHooks';
import {PhotoSources} from './PhotoSources';
import {KeptPicture, ThumbFrame} from './PhotoThumb';

interface PhotoFieldProps {
  form: Form<{photoIds: string[]}>;
  label: string;
  most: number;
  onBusy(busy: boolean): void;
}

export const STILL_PREPARING = 'A photo is still being prepared. Try again in a moment.';

export function PhotoField({form, label, most, onBusy}: PhotoFieldProps): ReactElement {
  const sparePhoto = useSparePhoto();
  const ids = form.values.photoIds;
  const remove = (id: string): void => {
    form.set(
      'photoIds',
      ids.filter(other => other !== id),
    );
    sparePhoto(id);
  };
  return (
    <FieldFrame label={`${label} (${ids.length} of ${most})`} error={form.errors.photoIds}>
      <PhotoSources
        room={most - ids.length}
        onBusy={onBusy}
        onKept={kept => form.setMany(({photoIds}) => ({photoIds: [...photoIds, ...kept]}))}
      >
        {ids.map((id, index) => (
          <View key={id}>
            <ThumbFrame>
              <KeptPicture id={id} label={`Photo ${index + 1}`} />
            </ThumbFrame>
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => remove(id)}
              style={styles.remove}
            >
              <View style={styles.badge}>
                <AppIcon shape={X} size={14} color={colors.white} />
              </View>
            </Touchable>
          </View>
        ))}
      </PhotoSources>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  remove: {
    position: 'absolute',
    top: -4,
    right: -4,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  badge: {
    padding: 4,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.ink,
  },
});
