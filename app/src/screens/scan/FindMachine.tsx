import {type Asset, nameWithTag, scannedTextField} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {AssetChooser} from '@/components/plant/AssetChooser';
import type {PushedProps} from '@/components/plant/routing';
import {useTagLookup} from '@/data/assetHooks';
import {type Proof, proofOf} from './proof';
import {Scanner} from './Scanner';
import {type Scan, useScanning} from './useScanning';
import {severalTags, uncheckedTag, unknownTag} from './verdicts';

interface Tagged {
  asset: Asset;
  text: string;
}

const distinct = (found: Tagged[]): Tagged[] => [
  ...new Map(found.map(each => [each.asset.id, each])).values(),
];

/** Opens the machine that is scanned, or hands it to the request form. */
export function FindMachine({forRequest}: {forRequest: boolean}): ReactElement {
  const navigation = useNavigation<PushedProps<'Scan'>['navigation']>();
  const tags = useTagLookup();
  const [searching, setSearching] = useState(false);
  const search = {label: 'Search by name', onPress: () => setSearching(true)};

  /** Only a machine whose tag was read can go on to be verified with it. */
  function open(asset: Asset, proof?: Proof): void {
    if (forRequest) {
      navigation.popTo(
        'NewRequest',
        {assetId: asset.id, tag: proof?.tag, method: proof?.method},
        {merge: true},
      );
    } else {
      navigation.replace('Asset', {id: asset.id, ...proof});
    }
  }

  function choose(scan: Scan, {asset, text}: Tagged): void {
    if (forRequest && asset.status === 'archived') {
      const message = 'It takes no new requests. A manager can restore it.';
      scanning.say({
        tone: 'unsure',
        title: `${asset.name} is archived`,
        message,
        actions: [search],
      });
    } else {
      void scanning.accept(() => open(asset, proofOf(text, asset, scan.method)));
    }
  }

  async function judge(scan: Scan): Promise<void> {
    const tagged = (text: string, asset?: Asset): Tagged[] => (asset ? [{asset, text}] : []);
    let found = scan.texts.flatMap(text => tagged(text, tags.onDevice(text)));
    const possible = scan.texts.filter(text => scannedTextField.safeParse(text).success);
    let unanswered = false;
    if (found.length === 0 && possible.length > 0) {
      scanning.say({tone: 'waiting', title: 'Checking the tag…'});
      const answers = await Promise.allSettled(
        possible.map(async text => tagged(text, await tags.anywhere(text))),
      );
      if (scan.outdated()) {
        return;
      }
      found = answers.flatMap(answer => (answer.status === 'fulfilled' ? answer.value : []));
      unanswered = answers.some(answer => answer.status === 'rejected');
    }

    const [first, ...others] = distinct(found);
    const [text = ''] = scan.texts;
    if (!first) {
      const again = {label: 'Try again', onPress: () => scanning.take(scan.texts, scan.method)};
      scanning.say(unanswered ? uncheckedTag(text, [again, search]) : unknownTag(text, search));
    } else if (others.length === 0) {
      choose(scan, first);
    } else {
      const choices = [first, ...others].map(each => ({
        label: nameWithTag(each.asset),
        onPress: () => choose(scan, each),
      }));
      scanning.say(severalTags(choices));
    }
  }

  const scanning = useScanning(judge);
  return (
    <Scanner
      title="Scan"
      instruction="Point the camera at the machine’s tag"
      submitLabel="Find"
      scanning={scanning}
      paused={searching}
    >
      {searching && (
        <AssetChooser onChoose={asset => open(asset)} onClose={() => setSearching(false)} />
      )}
    </Scanner>
  );
}
