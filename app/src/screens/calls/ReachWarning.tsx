import type {Channels, ChannelStatus} from '@mmt/domain';
import type {ReactElement} from 'react';
import {useGoToSection} from '@/components/plant/routing';
import {IconTile} from '@/components/ui/AppIcon';
import {GlassPanel} from '@/components/ui/Glass';
import {Mail} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {useChannels} from '@/data/notificationHooks';

const works = ({configured, failing}: ChannelStatus): boolean => configured && !failing;

function whyUnreachable({mail, webhook, callsAreMailed}: Channels): string | undefined {
  if (works(webhook) || (works(mail) && callsAreMailed)) {
    return undefined;
  }
  if (mail.configured) {
    return mail.failing ? 'Mail is failing.' : 'No one has mail for calls switched on.';
  }
  return webhook.configured ? 'The webhook is failing.' : 'Mail is not set up.';
}

/** Tells a manager when a breakdown would wait until someone opens the app. */
export function ReachWarning(): ReactElement | null {
  const goToSection = useGoToSection();
  const {data} = useChannels();
  const reason = data && whyUnreachable(data);
  return reason ? (
    <GlassPanel>
      <OptionRow
        flush
        label="Nothing reaches a closed app"
        detail={`${reason} A breakdown waits until someone looks.`}
        leading={<IconTile shape={Mail} tone="amber" />}
        onPress={() => goToSection('Settings')}
      />
    </GlassPanel>
  ) : null;
}
