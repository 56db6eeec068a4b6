import {requestBar} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {PlantPage} from '@/components/plant/PlantPage';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {LoadState} from '@/components/ui/EmptyView';
import {showToast} from '@/components/ui/toasts';
import {useRecord} from '@/data/copyHooks';
import {useMakePosters, usePoster, useRevokePoster} from '@/data/posterHooks';
import {PosterPreview} from './PosterPreview';
import {PosterTerms} from './PosterTerms';
import {PrintPosters} from './PrintPosters';

export function MachinePoster({assetId}: {assetId: string}): ReactElement {
  const {record: asset} = useRecord('assets', assetId);
  const {poster, ...fetching} = usePoster(assetId);
  const makePosters = useMakePosters();
  const revokePoster = useRevokePoster();
  const [revoking, setRevoking] = useState(false);
  const made = asset && poster && {asset, url: poster.url};
  const barred = asset && requestBar(asset);

  const footer = made ? (
    <PrintPosters posters={[made]} />
  ) : (
    poster === null && (
      <AsyncButton
        large
        label="Make poster"

        failedTitle="No poster was made"
        onPress={() => makePosters([assetId])}
      />
    )
  );
  return (
    <PlantPage
      form
      needsConnection
      title="Poster"
      subtitle={asset?.name}
      footer={!barred && footer}
    >
      <LoadState {...fetching} />
      {barred && <Banner tone="amber" title={barred} />}
      {poster === null && <PosterTerms />}
      {made && (
        <>
          <PosterPreview {...made} />
          <Button look="caution" label="Revoke poster" onPress={() => setRevoking(true)} />
        </>
      )}
      {revoking && (
        <ConfirmAction
          title="Revoke this poster?"
          message="Every printed copy stops working for good. Guests can still follow what they have reported, but not reopen it."
          label="Revoke"
          call={() => revokePoster(assetId)}
          onDone={() => showToast({tone: 'success', title: 'Poster revoked'})}
          onClose={() => setRevoking(false)}
        />
      )}
    </PlantPage>
  );
}
