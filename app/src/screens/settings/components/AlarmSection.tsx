import {type ReactElement, useState} from 'react';
import {Hint} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {Bell} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {allowSystemAlerts, soundAlarm, systemAlertState} from '@/device/alarm';

const BACKGROUND = {
  granted: 'It also shows as a notification while this tab is in the background.',
  default: 'It can also show as a notification while this tab is in the background.',
  denied: 'Notifications are blocked for this site, so a tab in the background shows none.',
  unavailable: '',
};

export function AlarmSection(): ReactElement {
  const [state, setState] = useState(systemAlertState);
  return (
    <Section title="Calls on this device">
      <GlassPanel>
        <Hint>
          While the app is open, a call sets off an alarm and stays on screen. {BACKGROUND[state]}
        </Hint>
        <Row wrap>
          <Button grow look="tinted" icon={Bell} label="Try the alarm" onPress={soundAlarm} />
          {state === 'default' && (
            <Button
              grow
              label="Allow notifications"
              onPress={() => allowSystemAlerts().then(() => setState(systemAlertState))}
            />
          )}
        </Row>
      </GlassPanel>
    </Section>
  );
}
