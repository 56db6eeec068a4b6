import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Buttons';
import {QrCode} from '@/components/ui/icons';

export function PairButton({onPress}: {onPress(): void}): ReactElement {
  return <Button look="white" icon={QrCode} label="No e-mail? Scan a QR code" onPress={onPress} />;
}
