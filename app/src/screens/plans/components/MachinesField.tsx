import {type ReactElement, useState} from 'react';
import {AssetChooser} from '@/components/plant/AssetChooser';
import {Button} from '@/components/ui/Buttons';
import {SelectField} from '@/components/ui/SelectField';
import {useAsset} from '@/data/assetHooks';
import {counted} from '@/format/words';
import type {PlanFieldsProps} from '../planValues';
import {MachinesSheet} from './MachinesSheet';

/** A plan's machine. A new plan can be given to several at once. */
export function MachinesField({form, fresh}: PlanFieldsProps): ReactElement {
  const [choosing, setChoosing] = useState<'one' | 'many'>();
  const {assetIds} = form.values;
  const many = assetIds.length > 1;
  const {asset} = useAsset(assetIds[0]);
  const close = (): void => setChoosing(undefined);
  return (
    <>
      <SelectField
        required
        ref={form.anchor('assetIds')}
        label="Machine"
        placeholder="Choose a machine"
        value={many ? counted(assetIds.length, 'machine') : asset && `${asset.name} · ${asset.tag}`}
        hint={many ? 'Each gets a plan of its own.' : undefined}
        error={form.errors.assetIds}
        onPress={() => setChoosing(many ? 'many' : 'one')}
        beside={
          fresh &&
          !many && (
            <Button
              look="tinted"
              label="Several"
              aria-label="Several machines"
              onPress={() => setChoosing('many')}
            />
          )
        }
      />
      {choosing === 'one' && (
        <AssetChooser onChoose={({id}) => form.set('assetIds', [id])} onClose={close} />
      )}
      {choosing === 'many' && (
        <MachinesSheet
          chosen={assetIds}
          onChoose={ids => form.set('assetIds', ids)}
          onClose={close}
        />
      )}
    </>
  );
}
