import type {ReactElement} from 'react';
import type {PushedProps} from '@/components/plant/routing';
import {FindMachine} from './FindMachine';
import {TakeSticker} from './TakeSticker';
import {VerifyMachine} from './VerifyMachine';

export function ScanScreen({route: {params}}: PushedProps<'Scan'>): ReactElement {
  switch (params?.use) {
    case 'verify':
      return <VerifyMachine orderId={params.orderId} thenStart={params.then === 'start'} />;
    case 'tag':
      return <TakeSticker assetId={params.assetId} />;
    default:
      return <FindMachine forRequest={params?.use === 'request'} />;
  }
}
