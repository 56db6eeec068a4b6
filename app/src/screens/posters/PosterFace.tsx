import type {Asset} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {LinkCode} from '@/components/plant/LinkCode';
import {useOrganization} from '@/data/sessionHooks';
import {dotted} from '@/format/words';
import {colors, fonts} from '@/theme/tokens';

export interface MachineLink {
  asset: Asset;
  url: string;
}

const LONG_NAME = 40;

/** A poster, on paper or as its preview. Every length is in hundredths of its `width`. */
export function PosterFace({asset, url, width}: MachineLink & {width: number}): ReactElement {
  const {name, phone} = useOrganization();
  const unit = width / 100;
  const line = (text: string, size: number, style: object, lines = 1): ReactElement => (
    <Text
      allowFontScaling={false}
      numberOfLines={lines}
      style={[styles.line, style, {fontSize: size * unit, lineHeight: 1.25 * size * unit}]}
    >
      {text}
    </Text>
  );
  return (
    <View style={[styles.poster, {width, padding: 6 * unit, gap: unit}]}>
      {line(name, 3.6, styles.plain)}
      {line('Something wrong?', 9.5, styles.heavy)}
      {line('Scan to report', 9.5, styles.call)}
      <LinkCode value={url} label={`QR code of the poster for ${asset.name}`} size={54 * unit} />
      {asset.name.length > LONG_NAME
        ? line(asset.name, 3.6, styles.heavy, 3)
        : line(asset.name, 5.5, styles.heavy, 2)}
      {line(dotted(asset.location, asset.tag), 3.6, styles.plain)}
      {line('Use your phone’s camera. No app, no account.', 3.6, styles.plain)}
      {phone && line(`Or ring ${phone}`, 3.6, styles.heavy)}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {alignItems: 'center'},
  line: {maxWidth: '100%', textAlign: 'center'},
  heavy: {fontFamily: fonts.black, color: colors.black},
  call: {fontFamily: fonts.black, color: colors.primary},
  plain: {fontFamily: fonts.bold, color: colors.secondary},
});
