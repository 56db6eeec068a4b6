import {assetTagField, tagHolder, tagKey} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {PushedProps} from '@/components/plant/routing';
import {useCopy} from '@/data/copyHooks';
import {Scanner} from './Scanner';
import {useScanning} from './useScanning';
import {quoted, severalTags} from './verdicts';

/** Hands the code on an existing sticker to the form of this asset, or of a new one, as its tag. */
export function TakeSticker({assetId}: {assetId?: string}): ReactElement {
  const navigation = useNavigation<PushedProps<'Scan'>['navigation']>();
  const {items: assets} = useCopy('assets');

  function choose(text: string): void {
    const [problem] = assetTagField.safeParse(text).error?.issues ?? [];
    const unchanged = assets.some(({id, tag}) => id === assetId && tagKey(tag) === tagKey(text));
    const holder = tagHolder(
      text,
      assets.filter(({id}) => id !== assetId),
    );
    if (problem) {
      scanning.say({tone: 'wrong', title: 'This code can’t be a tag', message: problem.message});
    } else if (holder && !unchanged) {
      const message = `${quoted(text)} is the tag of ${holder.name}.`;
      scanning.say({tone: 'wrong', title: 'Already in use', message});
    } else {
      void scanning.accept(() => navigation.popTo('AssetForm', {id: assetId, scannedTag: text}));
    }
  }

  const scanning = useScanning(({texts}): void => {
    const choices = texts.map(text => ({label: quoted(text), onPress: () => choose(text)}));
    return choices.length === 1 ? choices[0]?.onPress() : scanning.say(severalTags(choices));
  });

  return (
    <Scanner
      title="Scan a sticker"
      instruction="Point the camera at a code that is already on the machine"
      submitLabel="Use"
      scanning={scanning}
    />
  );
}
