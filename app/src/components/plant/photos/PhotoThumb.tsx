import {type ReactElement, type ReactNode, useCallback, useState} from 'react';
import {Image, type ImageSourcePropType, StyleSheet, View} from 'react-native';
import {useStoredPhoto} from '@/data/photoHooks';
import {useOnline} from '@/data/sessionHooks';
import {useKeptPhoto} from '@/device/photoFiles';
import {colors, radii} from '@/theme/tokens';
import {AppIcon} from '@/components/ui/AppIcon';
import {Image as ImageIcon, WifiOff} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';

export const THUMB = 72;

interface PictureProps {
  label: string;
  /** Shows all of it at full size, in place of a square cut from its thumbnail. */
  whole?: boolean;
}

function Picture({
  source,
  label,
  whole,
}: PictureProps & {source?: ImageSourcePropType}): ReactElement {
  const online = useOnline();
  // A change of the connection is worth another try.
  const [failedWhile, setFailedWhile] = useState<boolean>();
  const fail = useCallback(() => setFailedWhile(online), [online]);
  return source && failedWhile !== online ? (
    <Image
      accessible
      aria-label={label}
      source={source}
      resizeMode={whole ? 'contain' : 'cover'}
      style={styles.picture}
      onError={fail}
    />
  ) : (
    <NoPicture whole={whole} />
  );
}

export function NoPicture({whole}: {whole?: boolean}): ReactElement {
  const online = useOnline();
  const color = whole ? colors.white : colors.secondary;
  return (
    <View style={styles.none}>
      <AppIcon shape={online ? ImageIcon : WifiOff} size={24} color={color} />
      {!online && (
        <AppText kind={whole ? 'body' : 'pill'} centred color={color}>
          {whole ? 'This photo needs a connection.' : 'Offline'}
        </AppText>
      )}
    </View>
  );
}

/** A photo that is still on this device. */
export function KeptPicture({id, ...picture}: PictureProps & {id: string}): ReactElement {
  const uri = useKeptPhoto(id);
  return <Picture key={id} {...picture} source={uri ? {uri} : undefined} />;
}

export function StoredPicture({
  photo,
  ...picture
}: PictureProps & {photo: Parameters<typeof useStoredPhoto>[0]}): ReactElement {
  return <Picture key={photo.id} {...picture} source={useStoredPhoto(photo, picture.whole)} />;
}

export function ThumbFrame({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    width: THUMB,
    height: THUMB,
    overflow: 'hidden',
    borderRadius: radii.zone,
    backgroundColor: colors.placeholder,
  },
  picture: {width: '100%', height: '100%'},
  none: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
