import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {FormPage} from '../../components/plant/FormFrames';
import {RequestSections, useRequestForm} from '../../components/plant/RequestForm';
import type {PushedProps} from '../../components/plant/routing';
import {Button} from '../../components/ui/Buttons';
import {AskSheet} from '../../components/ui/Sheet';
import {useWorkspace} from '../../data/workspaceHooks';
import {newId} from '../../device/ids';
import {dropPhoto} from '../../device/photoFiles';
import {draftsChanged, type RequestDraft} from '../../redux/draftsSlice';
import {queueOf} from '../../sync/lookups';
import type {PersonalState} from '../../sync/personalStore';

const RECENT_MACHINES = 6;

const blankDraft = (): RequestDraft => ({
  id: newId(),
  assetId: '',
  title: '',
  description: '',
  category: 'other',
  machineDown: false,
  photoIds: [],
});

const isBegun = (draft: RequestDraft): boolean =>
  Boolean(draft.title || draft.description || draft.machineDown || draft.photoIds.length);

/** The app can be stopped between queuing a request and clearing its draft. */
function unsentDraft(state: PersonalState): RequestDraft | undefined {
  const draft = state.drafts.request;
  const raised =
    draft && (state.orders[draft.id] ?? queueOf(state).find(entry => entry.orderId === draft.id));
  return raised ? undefined : draft;
}

export function NewRequestScreen({navigation, route}: PushedProps<'NewRequest'>): ReactElement {
  const {store, queue} = useWorkspace();
  const {params} = route;
  const [restored] = useState(() => unsentDraft(store.getState()));
  const [initial] = useState(() => ({
    ...(restored ?? blankDraft()),
    ...(params?.assetId && {assetId: params.assetId}),
  }));
  const [clearing, setClearing] = useState(false);
  const submitted = useRef(false);

  const form = useRequestForm(initial, async body => {
    const {id = initial.id, assetId} = body;
    await queue.submit(id, {type: 'raise', body});
    submitted.current = true;
    const recent = new Set([assetId, ...(store.getState().drafts.recentAssetIds ?? [])]);
    store.dispatch(
      draftsChanged({request: undefined, recentAssetIds: [...recent].slice(0, RECENT_MACHINES)}),
    );
    navigation.replace('Order', {id});
  });

  const {values} = form;
  useEffect(() => {
    if (!submitted.current && values !== initial) {
      store.dispatch(draftsChanged({request: isBegun(values) ? values : undefined}));
    }
  }, [store, values, initial]);

  const takeScanned = useEffectEvent(
    (assetId?: string) => assetId && assetId !== values.assetId && form.set('assetId', assetId),
  );
  useEffect(() => void takeScanned(params?.assetId), [params]);

  function startOver(): void {
    void Promise.allSettled(unsentDraft(store.getState())?.photoIds.map(dropPhoto) ?? []);
    form.reset(blankDraft());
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
        onPhotoRemoved={id => void dropPhoto(id).catch(() => undefined)}
      />
      {clearing && (
        <AskSheet
          title="Start over?"
          message="The text and photos of this draft are deleted."
          onClose={() => setClearing(false)}
          confirm={{label: 'Delete draft', look: 'danger', onPress: startOver}}
        />
      )}
    </FormPage>
  );
}
