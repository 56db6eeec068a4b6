import {type Amendment, takesWork} from '@mmt/domain';
import {CommonActions} from '@react-navigation/native';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {FormPage} from '@/components/plant/FormFrames';
import {RequestSections, useRequestForm} from '@/components/plant/RequestForm';
import type {PushedProps} from '@/components/plant/routing';
import {type FreshScan, useFreshScan} from '@/components/plant/useFreshScan';
import {Button} from '@/components/ui/Buttons';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {Toggle} from '@/components/ui/Toggles';
import {useOnChange} from '@/components/ui/useOnChange';
import {useRecent, useRequestDraft, useSparePhoto} from '@/data/draftHooks';
import {useHeldOrder} from '@/data/orderHooks';
import {isBegun, type RequestSubject} from '@/data/requestDrafts';
import {useMe} from '@/data/sessionHooks';
import {subjectOf} from '@/format/words';

type Props = PushedProps<'NewRequest'>;

interface Opening extends RequestSubject {
  /** Begins a new draft, even if another one would fit. */
  afresh?: boolean;
}

interface RequestPageProps extends Props {
  opening: Opening;
  fresh: {scan?: FreshScan; spend(): void};
  /** Puts another draft in the place of this one. */
  onReopen(opening: Opening): void;
}

function RequestPage({
  navigation,
  route,
  opening,
  fresh,
  onReopen,
}: RequestPageProps): ReactElement {
  const me = useMe();
  const reporterName = me.guest && me.named ? me.name : '';
  const draft = useRequestDraft({...opening, reporterName}, opening.afresh ?? false);
  const sparePhoto = useSparePhoto();
  const [, rememberMachine] = useRecent('recentAssetIds');
  const [, rememberName] = useRecent('recentNames');
  const [clearing, setClearing] = useState(false);
  const [otherMachine, setOtherMachine] = useState<string>();

  const form = useRequestForm(
    draft.blank,
    async (body, {values}) => {
      const own = values.take && takesWork(me);
      const scan = route.params?.assetId === body.assetId ? fresh.scan : undefined;
      const mustScan = own && me.settings.requireScan && scan?.method !== 'scanned';
      const steps: (Amendment | false)[] = [
        scan !== undefined && !mustScan && {type: 'verify', body: scan},
        !mustScan && {type: 'status', body: {to: 'in_progress', action: 'start'}},
      ];
      const id = await draft.raise(body, ...(own ? steps.filter(step => step !== false) : []));
      rememberMachine(body.assetId);
      rememberName(body.reporterName);
      return {id, mustScan};
    },
    {
      draft,
      onDone({id, mustScan}) {
        navigation.replace('Order', {id});
        if (mustScan) {
          navigation.navigate('Scan', {use: 'verify', orderId: id, then: 'start'});
        }
      },
    },
  );
  const {values} = form;
  const followed = useHeldOrder(values.followsId || undefined);

  function chooseMachine(assetId: string): void {
    const keptFor = draft.read()?.assetId;
    const moves = keptFor && keptFor === values.assetId && keptFor !== assetId && isBegun(values);
    return moves ? setOtherMachine(assetId) : form.set('assetId', assetId);
  }

  // A scan brings its machine by the address, and a reload finds this draft by it.
  useOnChange(route.params, () => route.params?.assetId && chooseMachine(route.params.assetId));
  const showChosen = useEffectEvent((assetId: string) => {
    if (route.params?.assetId && route.params.assetId !== assetId) {
      fresh.spend();
      navigation.setParams({assetId: assetId || undefined});
    }
  });
  useEffect(() => showChosen(values.assetId), [values.assetId]);

  function startOver(): void {
    values.photoIds.forEach(sparePhoto);
    form.discard();
    onReopen({afresh: true, assetId: me.guest ? values.assetId : undefined});
  }

  const follows =
    values.followsId && `Follows up ${followed ? subjectOf(followed) : 'an earlier order'}`;
  return (
    <FormPage
      keepsDraft
      title="New request"
      subtitle={follows || (form.restored ? 'Your draft was kept' : undefined)}
      actions={
        isBegun(values) && (
          <Button look="link" label="Start over" onPress={() => setClearing(true)} />
        )
      }
      form={form}
      submitLabel={values.take && takesWork(me) ? 'Submit and start' : 'Submit request'}
    >
      <RequestSections
        form={form}
        onMachine={chooseMachine}
        onScan={() => navigation.navigate('Scan', {use: 'request'})}
      >
        {takesWork(me) && (
          <Toggle
            label="I’ll do it myself"
            hint={`The job is yours, and starts ${me.settings.requireScan ? 'once the machine is scanned' : 'at once'}.`}
            value={values.take}
            onChange={own => form.set('take', own)}
          />
        )}
      </RequestSections>
      {otherMachine && (
        <ConfirmSheet
          title="Is your draft about this machine?"
          message="You wrote it for another one. A new request leaves the draft as it is."
          onClose={() => setOtherMachine(undefined)}
          dismiss={{
            label: 'Move the draft',
            onPress() {
              form.set('assetId', otherMachine);
              setOtherMachine(undefined);
            },
          }}
          confirm={{label: 'New request', onPress: () => onReopen({assetId: otherMachine})}}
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

export function NewRequestScreen({navigation, route}: Props): ReactElement {
  const {assetId, followsId} = route.params ?? {};
  const [openings, setOpenings] = useState<Opening[]>([{assetId, followsId}]);
  const fresh = useFreshScan({navigation, route});
  // Two forms on one draft would make two orders, so this one takes the place of one beneath it.
  useEffect(() => {
    const state = navigation.getState();
    const index = state.routes.findIndex(({name}) => name === 'NewRequest');
    const own = state.routes.slice(index + 1).find(({key}) => key === route.key);
    if (own) {
      navigation.dispatch(
        CommonActions.reset({...state, index, routes: [...state.routes.slice(0, index), own]}),
      );
    }
  }, [navigation, route.key]);
  return (
    <RequestPage
      key={openings.length}
      navigation={navigation}
      route={route}
      fresh={fresh}
      opening={openings.at(-1) ?? {}}
      onReopen={opening => setOpenings([...openings, opening])}
    />
  );
}
