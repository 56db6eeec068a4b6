import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode, {type QRCodeProps} from 'react-native-qrcode-svg';
import {colors} from '@/theme/tokens';

export interface QrImageProps extends Pick<QRCodeProps, 'quietZone' | 'ecl'> {
  value: string;
  label: string;
  size: number;
}

export function QrImage({label, ...code}: QrImageProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode {...code} color={colors.black} backgroundColor={colors.white} />
    </View>
  );
}
