import {type Asset, assetInput} from '@mmt/domain';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {GlassPanel} from '@/components/ui/Glass';
import {ScanLine} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {useAsset} from '@/data/assetHooks';
import {changedFields} from '@/screens/orders/changedFields';
import {useAssetWrites} from './useAssetWrites';

type Props = PushedProps<'AssetForm'>;

const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false} as const;

function AssetFields({navigation, route, asset}: Props & {asset?: Asset}): ReactElement {
  const writes = useAssetWrites();
  const [before] = useState(asset);
  const form = useForm({
    initial: {
      name: before?.name ?? '',
      tag: before?.tag ?? '',
      location: before?.location ?? '',
      model: before?.model ?? '',
      serial: before?.serial ?? '',
    },
    schema: assetInput,
    async onSubmit(input) {
      if (before) {
        await writes.change(before.id, changedFields(input, before));
        navigation.goBack();
      } else {
        navigation.replace('Asset', {id: (await writes.create(input)).id});
      }
      showToast({tone: 'success', title: before ? 'Asset saved' : 'Asset added'});
    },
  });

  const scannedTag = route.params?.scannedTag;
  const takeSticker = useEffectEvent((tag: string) => {
    form.set('tag', tag);
    navigation.setParams({scannedTag: undefined});
  });
  useEffect(() => void (scannedTag && takeSticker(scannedTag)), [scannedTag]);

  const retagged = before && form.values.tag.trim() !== before.tag;
  return (
    <FormPage
      needsConnection
      title={before ? 'Edit asset' : 'New asset'}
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
              ? `Labels that read ${before.tag} will no longer find this machine.`
              : 'Make one up, or scan a sticker that is already on the machine.'
          }
          beside={
            <Button
              look="tinted"
              label="Scan"
              icon={ScanLine}
              onPress={() => navigation.navigate('Scan', {use: 'tag'})}
            />
          }
          {...AS_TYPED}
        />
        <FormText form={form} name="location" label="Location" />
      </GlassPanel>
      <GlassPanel>
        <FormText form={form} name="model" label="Model" autoCorrect={false} />
        <FormText form={form} name="serial" label="Serial" {...AS_TYPED} />
      </GlassPanel>
    </FormPage>
  );
}

export function AssetFormScreen(props: Props): ReactElement {
  const id = props.route.params?.id;
  const {asset, ...fetching} = useAsset(id);
  return id && !asset ? (
    <MissingRecord title="Asset" {...fetching} />
  ) : (
    <AssetFields key={id} {...props} asset={asset} />
  );
}
