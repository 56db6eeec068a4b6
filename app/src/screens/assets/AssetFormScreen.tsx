import {type Asset, assetInput} from '@mmt/domain';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useFirstLoaded} from '@/components/plant/useFirstLoaded';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {GlassPanel} from '@/components/ui/Glass';
import {ScanLine} from '@/components/ui/icons';
import {useAddAsset, useAsset, useChangeAsset} from '@/data/assetHooks';
import {useDraft} from '@/data/draftHooks';

type Props = PushedProps<'AssetForm'>;

/** A handheld scanner ends its code with Enter, which must not save a half-filled form. */
const SCANNABLE = {verbatim: true, onSubmitEditing: undefined};

function AssetFields({navigation, route, asset}: Props & {asset?: Asset}): ReactElement {
  const addAsset = useAddAsset();
  const changeAsset = useChangeAsset();
  const oldTag = asset?.tag;
  const form = useForm({
    initial: {
      name: asset?.name ?? '',
      tag: asset?.tag ?? '',
      location: asset?.location ?? '',
      model: asset?.model ?? '',
      serial: asset?.serial ?? '',
      notes: asset?.notes ?? '',
    },
    schema: assetInput,
    draft: useDraft(`asset:${asset?.id ?? 'new'}`),
    onSubmit: (input, {changes}) =>
      asset ? changeAsset({id: asset.id, ...changes}) : addAsset(input),
    onDone: ({id}) => (asset ? navigation.goBack() : navigation.replace('Asset', {id})),
    savedTitle: asset ? 'Asset saved' : 'Asset added',
    failedTitle: 'The asset was not saved',
  });

  const scannedTag = route.params?.scannedTag;
  const takeSticker = useEffectEvent((tag: string) => {
    form.set('tag', tag);
    navigation.setParams({scannedTag: undefined});
  });
  useEffect(() => void (scannedTag && takeSticker(scannedTag)), [scannedTag]);

  const retagged = oldTag && form.values.tag.trim() !== oldTag;
  return (
    <FormPage
      needsConnection
      title={asset ? 'Edit asset' : 'New asset'}
      form={form}
      submitLabel="Save asset"
    >
      <GlassPanel>
        <FormText form={form} name="name" label="Name" required />
        <FormText
          form={form}
          name="tag"
          label="Tag"
          required
          hint={
            retagged
              ? `Labels that read ${oldTag} will no longer find this machine.`
              : 'Make one up, or scan a sticker that is already on the machine.'
          }
          beside={
            <Button
              look="tinted"
              label="Scan"
              icon={ScanLine}
              onPress={() => navigation.navigate('Scan', {use: 'tag', assetId: asset?.id})}
            />
          }
          {...SCANNABLE}
        />
        <FormText form={form} name="location" label="Location" />
      </GlassPanel>
      <GlassPanel>
        <FormText form={form} name="model" label="Model" autoCorrect={false} />
        <FormText form={form} name="serial" label="Serial" {...SCANNABLE} />
        <FormText
          form={form}
          name="notes"
          label="Notes"
          multiline
          hint="Everyone in the plant reads them. A web address, such as a manual’s, becomes a link."
        />
      </GlassPanel>
    </FormPage>
  );
}

export function AssetFormScreen(props: Props): ReactElement {
  const id = props.route.params?.id;
  const {asset: present, ...fetching} = useAsset(id);
  const asset = useFirstLoaded(id, present);
  return id && !asset ? (
    <MissingRecord title="Asset" {...fetching} />
  ) : (
    <AssetFields key={id} {...props} asset={asset} />
  );
}
