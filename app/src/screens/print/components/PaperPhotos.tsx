import type {Attachment} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Row} from '@/components/ui/Flex';
import {useStoredPhoto} from '@/data/photoHooks';
import {colors, space} from '@/theme/tokens';
import {PaperText} from './Paper';

const ABREAST = 3;

function PaperPhoto({photo, whole}: {photo: Attachment; whole: boolean}): ReactElement {
  const source = useStoredPhoto(photo, whole);
  const caption = photo.kind === 'issue' ? 'The issue' : 'After the work';
  return (
    <View style={styles.photo}>
      {source ? (
        <Image source={source} resizeMode="contain" style={styles.frame} />
      ) : (
        <View style={styles.frame}>
          <PaperText look="quiet">Not loaded yet</PaperText>
        </View>
      )}
      <PaperText look="quiet">{caption}</PaperText>
    </View>
  );
}

export function PaperPhotos({
  photos,
  thumbnails,
}: {
  photos: Attachment[];
  thumbnails?: boolean;
}): ReactElement {
  return (
    <>
      {photos.map(
        (first, place) =>
          place % ABREAST === 0 && (
            <Row key={first.id} top>
              {photos.slice(place, place + ABREAST).map(photo => (
                <PaperPhoto key={photo.id} photo={photo} whole={!thumbnails} />
              ))}
            </Row>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {width: '32%', marginBottom: space.sm},
  frame: {
    height: 170,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
