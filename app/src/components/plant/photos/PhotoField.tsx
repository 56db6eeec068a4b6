import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '@/theme/tokens';
import {FieldFrame} from '@/components/ui/FieldFrame';
import {AppIcon} from '@/components/ui/AppIcon';
import {X} from '@/components/ui/icons';
import {Touchable} from '@/components/ui/Touchable';
import {PhotoSources} from './PhotoSources';
import {KeptPicture, ThumbFrame} from './PhotoThumb';

interface PhotoFieldProps {
  label: string;
  ids: string[];
  most: number;
  error?: string;
  onChange(ids: string[]): void;
  onBusy(busy: boolean): void;
  /** Lets the owner of the file delete it. */
  onRemoved?(id: string): void;
}

export const STILL_PREPARING = 'A photo is still being prepared. Try again in a moment.';

export function PhotoField({
  label,
  ids,
  most,
  error,
  onChange,
  onBusy,
  onRemoved,
}: PhotoFieldProps): ReactElement {
  const remove = (id: string): void => {
    onChange(ids.filter(other => other !== id));
    onRemoved?.(id);
  };
  return (
    <FieldFrame label={`${label} (${ids.length} of ${most})`} error={error}>
      <PhotoSources
        room={most - ids.length}
        onBusy={onBusy}
        onKept={kept => onChange([...ids, ...kept])}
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
