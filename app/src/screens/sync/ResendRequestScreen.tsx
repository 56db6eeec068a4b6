import type {RaiseInput} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {FormPage} from '@/components/plant/FormFrames';
import {PlantPage} from '@/components/plant/PlantPage';
import {RequestSections, useRequestForm} from '@/components/plant/RequestForm';
import type {PushedProps} from '@/components/plant/routing';
import {Banner} from '@/components/ui/Banner';
import {EmptyView} from '@/components/ui/EmptyView';
import {CircleCheck} from '@/components/ui/icons';
import {type QueueEntry, useQueued, useRemedies} from '@/data/queueHooks';

function ResendForm({entry, request}: {entry: QueueEntry; request: RaiseInput}): ReactElement {
  const navigation = useNavigation();
  const {resubmit} = useRemedies();
  const form = useRequestForm({...request, id: entry.orderId}, body => resubmit(entry, body), {
    onDone: () => navigation.goBack(),
  });
  return (
    <FormPage title="Edit request" form={form} submitLabel="Send again">
      <Banner tone="amber" title="This request was not sent" message={entry.reason} />
      <RequestSections form={form} />
    </FormPage>
  );
}

export function ResendRequestScreen({route}: PushedProps<'ResendRequest'>): ReactElement {
  const entries = useQueued();
  const [entry] = useState(() => entries.find(({id}) => id === route.params.entryId));
  return entry?.change.type === 'raise' && entry.state === 'refused' ? (
    <ResendForm entry={entry} request={entry.change.body} />
  ) : (
    <PlantPage title="Edit request">
      <EmptyView
        icon={CircleCheck}
        title="Nothing to edit"
        message="This request has been sent or discarded."
      />
    </PlantPage>
  );
}
