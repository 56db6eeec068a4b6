import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space, type Tone} from '@/theme/tokens';
import {Button} from './Buttons';
import {Column} from './Flex';
import {type IconShape, IconTile} from './AppIcon';
import {RotateCcw, TriangleAlert} from './icons';
import {AppText, Hint} from './AppText';
import {SkeletonCards} from './SkeletonCards';

interface EmptyViewProps {
  icon: IconShape;
  title: string;
  message?: string;
  tone?: Tone;
  /** A button for what to do next. */
  children?: ReactNode;
}

/** Stands in for content when there is none. */
export function EmptyView({icon, title, message, tone, children}: EmptyViewProps): ReactElement {
  return (
    <Column style={styles.empty}>
      <IconTile shape={icon} tone={tone} size={64} />
      <AppText kind="section" centred>
        {title}
      </AppText>
      {message ? <Hint centred>{message}</Hint> : null}
      {children}
    </Column>
  );
}

export function LoadFailed({message, onRetry}: {message?: string; onRetry(): void}): ReactElement {
  return (
    <EmptyView icon={TriangleAlert} tone="amber" title="Couldn’t load this" message={message}>
      <Button label="Retry" look="tinted" icon={RotateCcw} onPress={onRetry} />
    </EmptyView>
  );
}

interface LoadStateProps {
  loading: boolean;
  error?: string;
  refresh(): void;
  /** How many cards stand in while it loads. */
  cards?: number;
  children?: ReactNode;
}

/** Its children, unless what they show is still on its way or could not be loaded. */
export function LoadState({loading, error, refresh, cards, children}: LoadStateProps): ReactNode {
  if (error) {
    return <LoadFailed message={error} onRetry={refresh} />;
  }
  return loading ? <SkeletonCards count={cards ?? 1} /> : children;
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', alignSelf: 'center', maxWidth: 420, padding: space.xxl},
});
