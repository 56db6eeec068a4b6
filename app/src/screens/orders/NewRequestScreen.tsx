import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {FormPage} from '@/components/plant/FormFrames';
import {RequestSections, useRequestForm} from '@/components/plant/RequestForm';
import type {PushedProps} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useUserSession} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {draftChanged, draftsChanged} from '@/redux/draftsSlice';
import {sparePhoto} from '@/sync/sparePhotos';
import {blankDraft, draftFor, isAllIn, isBegun, raisedAs} from './requestDrafts';

const RECENT_MACHINES = 6;

export function NewRequestScreen({navigation, route}: PushedProps<'NewRequest'>): ReactElement {
  const {store, queue} = useUserSession();
  const {params} = route;
  const [restored] = useState(() => draftFor(store.getState(), params?.assetId));
  const [initial] = useState(() => ({
    ...(restored ?? blankDraft(newId())),
    ...(params?.assetId && {assetId: params.assetId}),
  }));
  const [clearing, setClearing] = useState(false);
  const [scanned, setScanned] = useState<string>();
  const submitted = useRef(false);

  const form = useRequestForm(initial, async body => {
    const {id: draftId = initial.id, assetId} = body;
    // Another tab may have submitted this draft. What has been changed since is a request of its own.
    const raised = raisedAs(store.getState(), draftId);
    const id = raised && !isAllIn(raised, body) ? newId() : draftId;
    if (!raised || id !== draftId) {
      const photoIds = body.photoIds?.filter(photo => !raised?.photoIds?.includes(photo));
      await queue.submit(id, {type: 'raise', body: {...body, id, photoIds}});
    }
    submitted.current = true;
    const recent = new Set([assetId, ...(store.getState().drafts.recentAssetIds ?? [])]);
    store.dispatch(draftsChanged({recentAssetIds: [...recent].slice(0, RECENT_MACHINES)}));
    store.dispatch(draftChanged(`request:${draftId}`, undefined));
    navigation.replace('Order', {id});
  });

  const {values} = form;
  useEffect(() => {
    if (!submitted.current) {
      const kept = isBegun(values) ? {draft: values, keptAt: Date.now()} : undefined;
      store.dispatch(draftChanged(`request:${values.id}`, kept));
    }
  }, [store, values]);

  // A scan brings its machine by the address, and a reload finds this draft by it.
  const takeScanned = useEffectEvent((assetId?: string) => {
    if (assetId && assetId !== values.assetId) {
      const keptForAnother = !form.dirty && restored?.id === values.id && restored.assetId;
      return keptForAnother ? setScanned(assetId) : form.set('assetId', assetId);
    }
  });
  const showChosen = useEffectEvent(
    (assetId: string) =>
      params?.assetId &&
      params.assetId !== assetId &&
      navigation.setParams({assetId: assetId || undefined}),
  );
  useEffect(() => void takeScanned(params?.assetId), [params]);
  useEffect(() => void showChosen(values.assetId), [values.assetId]);

  function startOver(): void {
    values.photoIds.forEach(id => sparePhoto(store, id));
    store.dispatch(draftChanged(`request:${values.id}`, undefined));
    form.reset(blankDraft(newId()));
    setClearing(false);
  }

  return (
    <FormPage
      keepsDraft
      title="New request"
      subtitle={restored?.id === values.id ? 'Your draft was kept' : undefined}
      actions={
        isBegun(values) && (
          <Button look="link" label="Start over" onPress={() => setClearing(true)} />
        )
      }
      form={form}
      submitLabel="Submit request"
    >
      <RequestSections
        form={form}
        onScan={() => navigation.navigate('Scan', {use: 'request'})}
        onPhotoRemoved={id => sparePhoto(store, id)}
      />
      {scanned && (
        <ConfirmSheet
          title="Is your draft about this machine?"
          message="You wrote it for another one. A new request leaves the draft as it is."
          onClose={() => setScanned(undefined)}
          dismiss={{
            label: 'Move the draft',
            onPress() {
              form.set('assetId', scanned);
              setScanned(undefined);
            },
          }}
          confirm={{
            label: 'New request',
            onPress: () => navigation.replace('NewRequest', {assetId: scanned}),
          }}
        />
      )}
      {clearing && (
        <ConfirmSheet
          title="Start over?"
          message="The text and photos of this draft are deleted."
          onClose={() => setClearing(false)}
          confirm={{label: 'Delete draft', look: 'danger', onPress: startOver}}
        />
      )}
    </FormPage>
  );
}
