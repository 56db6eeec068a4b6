import {type Channel, type ChannelStatus, isLoopbackUrl} from '@mmt/domain';
import type {ReactElement} from 'react';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {AppText, Hint} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {LoadFailed} from '@/components/ui/EmptyView';
import {Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {Send} from '@/components/ui/icons';
import {Pill} from '@/components/ui/Pill';
import {Facts, Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {useChannels, useTestChannel} from '@/data/notificationHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import {capitalized, counted} from '@/format/words';
import type {Tone} from '@/theme/tokens';

function healthOf({configured, failing, sentAt}: ChannelStatus): {label: string; tone: Tone} {
  if (!configured) {
    return {label: 'Not set up', tone: 'amber'};
  }
  if (failing) {
    return {label: 'Failing', tone: 'red'};
  }
  return sentAt ? {label: 'Working', tone: 'green'} : {label: 'Not tried yet', tone: 'grey'};
}

function ChannelPanel({channel, status}: {channel: Channel; status: ChannelStatus}): ReactElement {
  const {email} = useMe();
  const testChannel = useTestChannel();
  const {configured, sentAt, failedAt, failure, waiting} = status;
  const byMail = channel === 'mail';

  async function sendTest(): Promise<void> {
    await testChannel(channel);
    showToast({tone: 'success', title: 'Test sent', message: byMail ? `To ${email}` : undefined});
  }

  return (
    <GlassPanel>
      <Row spread wrap>
        <AppText kind="lead" heading={3}>
          {capitalized(channel)}
        </AppText>
        <Pill {...healthOf(status)} />
      </Row>
      {configured ? (
        <>
          <Facts
            columns={1}
            facts={[
              {label: 'Last sent', value: sentAt ? whenText(sentAt) : 'Nothing yet'},
              {label: 'Last failure', value: failedAt && `${whenText(failedAt)}: ${failure}`},
              {label: 'Waiting to be sent', value: waiting > 0 && counted(waiting, 'message')},
            ]}
          />
          <AsyncButton
            look="tinted"
            icon={Send}
            label={byMail ? 'Send a test' : 'Test the webhook'}

            failedTitle="The test failed"
            onPress={sendTest}
          />
        </>
      ) : (
        <Hint>
          Ask whoever runs this server to set SMTP_URL and MAIL_FROM to the plant’s mail server, or
          WEBHOOK_URL to its pager.
        </Hint>
      )}
    </GlassPanel>
  );
}

/** Shows a manager whether a call reaches people whose app is closed. */
export function ChannelsSection(): ReactElement {
  const {data, error, refresh} = useChannels();
  return (
    <Section title="Reaching a closed app">
      {error && <LoadFailed message={error} onRetry={refresh} />}
      {data && <ChannelPanel channel="mail" status={data.mail} />}
      {data?.mail.configured && isLoopbackUrl(data.publicUrl) && (
        <Banner
          tone="amber"
          title="No phone can open the links in mail"
          message={`They start with ${data.publicUrl}. Open this app once at the server’s address on the plant’s network, or have PUBLIC_URL set.`}
        />
      )}
      {data?.webhook.configured && <ChannelPanel channel="webhook" status={data.webhook} />}
    </Section>
  );
}
