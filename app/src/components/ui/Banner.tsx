import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, space, type Tone, tones} from '../../theme/tokens';
import {Column, Row} from './Flex';
import {Glyph, type GlyphShape} from './Glyph';
import {CircleAlert, Info} from './glyphs';
import {Txt} from './Txt';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string | null;
  glyph?: GlyphShape;
  /** Buttons or details under the words. */
  children?: ReactNode;
}

/** Something that the person must not miss. A red one is read out when it appears. */
export function Banner({tone, title, message, glyph, children}: BannerProps): ReactElement {
  const {text, fill, border} = tones[tone];
  const alarming = tone === 'red';
  return (
    <Column
      role={alarming ? 'alert' : undefined}
      gap="sm"
      style={[styles.banner, {backgroundColor: fill, borderColor: border}]}
    >
      <Row top>
        <Glyph shape={glyph ?? (alarming ? CircleAlert : Info)} color={text} />
        <Column gap="xs" fill>
          <Txt kind="strong" color={text}>
            {title}
          </Txt>
          {message ? <Txt kind="small">{message}</Txt> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {padding: space.md, borderRadius: radii.zone, borderWidth: 1},
});
