import type {ReactElement} from 'react';
import {QrImage} from '@/components/ui/QrImage';

/** Four modules of the coarsest QR, which is 21 across, and so at least four of any other. */
const QUIET_ZONE = 4 / 21;

/** Beyond this, the strongest correction would make the modules too fine for a small label. */
const SHORT_TAG = 40;

/** A QR of the bare tag, with its quiet zone. A short tag survives the loss of 30% of its code. */
export function TagCode({tag, size}: {tag: string; size: number}): ReactElement {
  const ecl = tag.length <= SHORT_TAG ? 'H' : 'M';
  const label = `QR code for ${tag}`;
  return <QrImage value={tag} label={label} size={size} quietZone={size * QUIET_ZONE} ecl={ecl} />;
}
