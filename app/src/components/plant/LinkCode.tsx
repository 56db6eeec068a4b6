import {isLoopbackUrl} from '@mmt/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Banner} from '@/components/ui/Banner';
import {colors} from '@/theme/tokens';

/** Four modules of the coarsest QR that a link fits into. */
const QUIET_ZONE = 4 / 29;

export function LinkCode({
  url,
  label,
  size,
}: {
  url: string;
  label: string;
  size: number;
}): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode
        value={url}
        size={size}
        quietZone={size * QUIET_ZONE}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}

/** Says why a link would open on no other device, if it would not. */
export function LoopbackWarning({url}: {url: string}): ReactElement | null {
  return isLoopbackUrl(url) ? (
    <Banner
      tone="amber"
      title="No phone can open this link"
      message={`It starts with ${url.split('/app/')[0]}, which reaches only the server’s own computer. Start the server with HOST=0.0.0.0 and open this page at its network address, or set PUBLIC_URL to that address.`}
    />
  ) : null;
}
