import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space, type Tone} from '../../theme/tokens';
import {Button} from './Buttons';
import {Column} from './Flex';
import {type GlyphShape, GlyphTile} from './Glyph';
import {RotateCcw, TriangleAlert} from './glyphs';
import {Txt} from './Txt';

interface BlankProps {
  glyph: GlyphShape;
  title: string;
  message?: string;
  tone?: Tone;
  /** A button for what to do next. */
  children?: ReactNode;
}

/** Stands in for content when there is none. */
export function Blank({glyph, title, message, tone, children}: BlankProps): ReactElement {
  return (
    <Column style={styles.blank}>
      <GlyphTile shape={glyph} tone={tone} size={64} />
      <Txt kind="section" centred>
        {title}
      </Txt>
      {message ? (
        <Txt kind="small" quiet centred>
          {message}
        </Txt>
      ) : null}
      {children}
    </Column>
  );
}

export function LoadFailed({message, onRetry}: {message?: string; onRetry(): void}): ReactElement {
  return (
    <Blank glyph={TriangleAlert} tone="amber" title="Couldn’t load this" message={message}>
      <Button label="Retry" look="tinted" glyph={RotateCcw} onPress={onRetry} />
    </Blank>
  );
}

const styles = StyleSheet.create({
  blank: {alignItems: 'center', alignSelf: 'center', maxWidth: 420, padding: space.xxl},
});
