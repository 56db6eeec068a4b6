import {type ComponentType, type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {findNewerVersion} from '@/device/newerVersion';
import {Button} from './Buttons';
import {EmptyView, LoadFailed} from './EmptyView';
import {Backdrop} from './Gradients';
import {RotateCcw} from './icons';

type Loader<Props> = () => Promise<ComponentType<Props>> | ComponentType<Props>;

export type LazyComponent<Props> = ComponentType<Props> & {preload(): Promise<void>};

/** For a part of a page, such as a sheet, that needs nothing in its place. */
export const Nothing = (): null => null;

const preloaders: (() => Promise<void>)[] = [];

/** Also fetches what the fetched code makes lazy in its turn. */
export async function preloadEverything(): Promise<void> {
  for (let done = 0; done < preloaders.length;) {
    const batch = preloaders.slice(done);
    done += batch.length;
    await Promise.allSettled(batch.map(preload => preload()));
  }
}

/** The code did not come: there is no connection, or the server has a newer version of the app. */
function CodeMissing({attempt, onRetry}: {attempt: unknown; onRetry(): void}): ReactElement {
  const [reload, setReload] = useState<() => void>();
  useEffect(() => void findNewerVersion().then(found => setReload(() => found)), [attempt]);
  return reload ? (
    <EmptyView
      icon={RotateCcw}
      title="The app has been updated"
      message="Reload to go on. What you have entered is kept."
    >
      <Button label="Reload" onPress={reload} />
    </EmptyView>
  ) : (
    <LoadFailed message="This screen needs a connection the first time." onRetry={onRetry} />
  );
}

/** Unlike `React.lazy`, it can try again after a failure, and shows preloaded code at once. */
export function lazyComponent<Props extends object>(
  load: Loader<Props>,
  /** Shown until the code has come, in place of an empty page. */
  Meanwhile?: ComponentType<Props>,
): LazyComponent<Props> {
  let Loaded: ComponentType<Props> | undefined;
  let loading: Promise<void> | undefined;

  function preload(): Promise<void> {
    if (!Loaded && !loading) {
      const result = load();
      if (result instanceof Promise) {
        loading = result
          .then(component => void (Loaded = component))
          .finally(() => (loading = undefined));
      } else {
        Loaded = result;
      }
    }
    return loading ?? Promise.resolve();
  }

  function Lazy(props: Props): ReactElement | null {
    const [wait, setWait] = useState(preload);
    const [outcome, setOutcome] = useState<'done' | 'failed'>();
    const [late] = useState(!Loaded);
    useEffect(() => {
      if (late) {
        wait.then(
          () => setOutcome('done'),
          () => setOutcome('failed'),
        );
      }
    }, [late, wait]);
    if (Loaded) {
      return <Loaded {...props} />;
    }
    return Meanwhile && outcome !== 'failed' ? (
      <Meanwhile {...props} />
    ) : (
      <View style={styles.waiting}>
        <Backdrop />
        {outcome === 'failed' && <CodeMissing attempt={wait} onRetry={() => setWait(preload())} />}
      </View>
    );
  }

  preloaders.push(preload);
  return Object.assign(Lazy, {preload});
}

const styles = StyleSheet.create({waiting: {flex: 1, justifyContent: 'center'}});
