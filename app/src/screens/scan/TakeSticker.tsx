import {tagField, tagKey} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {PushedParams, PushedProps} from '@/components/plant/routing';
import {Scanner} from './Scanner';
import {type Scan, useScanning} from './useScanning';
import {quoted, severalTags} from './verdicts';

/** Hands the code on an existing sticker to the asset form, as the asset's tag. */
export function TakeSticker(): ReactElement {
  const navigation = useNavigation<PushedProps<'Scan'>['navigation']>();
  const form = navigation.getState().routes.find(route => route.name === 'AssetForm');
  const editedId = (form?.params as PushedParams['AssetForm'])?.id;

  function choose(scan: Scan, text: string): void {
    const [problem] = tagField.safeParse(text).error?.issues ?? [];
    const owner = scan.held(text);
    if (problem) {
      scan.say({tone: 'wrong', title: 'This code can’t be a tag', message: problem.message});
    } else if (owner && owner.id !== editedId && tagKey(owner.tag) === tagKey(text)) {
      const message = `${quoted(text)} is the tag of ${owner.name}.`;
      scan.say({tone: 'wrong', title: 'Already in use', message});
    } else {
      scan.accept();
      navigation.popTo('AssetForm', {scannedTag: text}, {merge: true});
    }
  }

  const scanning = useScanning(scan => {
    const choices = scan.texts.map(text => ({
      label: quoted(text),
      onPress: () => choose(scan, text),
    }));
    return choices.length === 1 ? choices[0]?.onPress() : scan.say(severalTags(choices));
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
