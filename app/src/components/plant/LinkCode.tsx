import {isLoopbackUrl} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Banner} from '@/components/ui/Banner';
import {QrImage, type QrImageProps} from '@/components/ui/QrImage';

/** Four modules of the coarsest QR that a link fits into. */
const QUIET_ZONE = 4 / 29;

export function LinkCode(code: Pick<QrImageProps, 'value' | 'label' | 'size'>): ReactElement {
  return <QrImage {...code} quietZone={code.size * QUIET_ZONE} />;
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
