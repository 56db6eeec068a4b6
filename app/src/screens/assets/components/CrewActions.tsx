import type {Asset} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Row, useWide} from '@/components/ui/Flex';
import {Gauge, TriangleAlert} from '@/components/ui/icons';
import {MeterSheet} from './MeterSheet';
import {SetWarningSheet} from './WarningSheets';

/** What the crew does at a machine, apart from its jobs. */
export function CrewActions({asset}: {asset: Asset}): ReactElement {
  const button = {look: 'white', grow: !useWide()} as const;
  const [sheet, setSheet] = useState<'warning' | 'meter'>();
  const close = (): void => setSheet(undefined);
  return (
    <Row wrap>
      {!asset.warning && (
        <Button
          {...button}
          label="Set a warning"
          icon={TriangleAlert}
          onPress={() => setSheet('warning')}
        />
      )}
      <Button {...button} label="Update meter" icon={Gauge} onPress={() => setSheet('meter')} />
      {sheet === 'warning' && <SetWarningSheet assetId={asset.id} onClose={close} />}
      {sheet === 'meter' && <MeterSheet asset={asset} onClose={close} />}
    </Row>
  );
}
