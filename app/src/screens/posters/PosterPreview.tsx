import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LoopbackWarning} from '@/components/plant/LinkCode';
import {colors, radii, shadows, space} from '@/theme/tokens';
import {type MachineLink, PosterFace} from './PosterFace';

export function PosterPreview(poster: MachineLink): ReactElement {
  const width = Math.min(400, useWindowDimensions().width - 2 * space.lg);
  return (
    <>
      <LoopbackWarning url={poster.url} />
      <View style={styles.paper}>
        <PosterFace {...poster} width={width} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.white,
    boxShadow: shadows.glass,
  },
});
