import {isLoopbackUrl} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {Linking} from 'react-native';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {Hint} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {LoadFailed} from '@/components/ui/EmptyView';
import {InputField} from '@/components/ui/InputField';
import {Sheet} from '@/components/ui/Sheet';
import {useBoardLink, useMakeBoardLink, useRevokeBoardLink} from '@/data/boardHooks';
import {useAsyncAction} from '@/data/useAsyncAction';

export function BoardLinkSheet({onClose}: {onClose(): void}): ReactElement {
  const {link, loading, error, refresh} = useBoardLink();
  const makeLink = useMakeBoardLink();
  const revokeLink = useRevokeBoardLink();
  const {busy, run} = useAsyncAction();
  const [revoking, setRevoking] = useState(false);
  if (revoking) {
    return (
      <ConfirmAction
        title="Revoke the board’s link?"
        message="Every screen that shows the board goes blank at once. You can then make a new link."
        label="Revoke"
        call={revokeLink}
        onClose={() => setRevoking(false)}
      />
    );
  }
  const confirm = link
    ? {label: 'Open the board', onPress: () => Linking.openURL(link.url)}
    : {
        label: 'Make a link',
        busy: busy || loading,
        onPress: () => run('No link was made', makeLink),
      };
  return (
    <Sheet title="Wall board" confirm={confirm} onClose={onClose}>
      <Hint>
        For a screen in the workshop: stopped machines, for how long, and who has them. Whoever has
        its link sees that without signing in, and can do nothing else.
      </Hint>
      {error && <LoadFailed message={error} onRetry={refresh} />}
      {link && (
        <>
          <InputField label="Link" value={link.url} readOnly selectTextOnFocus />
          {isLoopbackUrl(link.url) && (
            <Banner
              tone="amber"
              title="It opens only on the server’s own computer"
              message="Open this app once at the server’s address on the plant’s network, or have PUBLIC_URL set."
            />
          )}
          <Button look="caution" label="Revoke the link" onPress={() => setRevoking(true)} />
        </>
      )}
    </Sheet>
  );
}
