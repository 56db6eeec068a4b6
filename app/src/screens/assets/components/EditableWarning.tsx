import {mayWarn} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {MachineWarning} from '@/components/plant/machine/MachineWarning';
import {Button} from '@/components/ui/Buttons';
import {Row, useWide} from '@/components/ui/Flex';
import {useMe} from '@/data/sessionHooks';
import {ClearWarningSheet, SetWarningSheet} from './WarningSheets';

/** The warning on a machine's own page, where the crew can change or clear it. */
export function EditableWarning({assetId}: {assetId: string}): ReactElement {
  const crew = mayWarn(useMe());
  const grow = !useWide();
  const [sheet, setSheet] = useState<'set' | 'clear'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <MachineWarning assetId={assetId}>
        {crew && (
          <Row wrap>
            <Button
              grow={grow}
              look="white"
              label="Change"
              aria-label="Change the warning"
              onPress={() => setSheet('set')}
            />
            <Button
              grow={grow}
              look="white"
              label="Clear"
              aria-label="Clear the warning"
              onPress={() => setSheet('clear')}
            />
          </Row>
        )}
      </MachineWarning>
      {sheet === 'set' && <SetWarningSheet assetId={assetId} onClose={close} />}
      {sheet === 'clear' && <ClearWarningSheet assetId={assetId} onClose={close} />}
    </>
  );
}
