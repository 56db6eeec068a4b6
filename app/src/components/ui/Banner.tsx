import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, space, type Tone, tones} from '@/theme/tokens';
import {Column, Row} from './Flex';
import {AppIcon, type IconShape} from './AppIcon';
import {CircleAlert, Info} from './icons';
import {AppText} from './AppText';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string | null;
  icon?: IconShape;
  /** Buttons or details under the words. */
  children?: ReactNode;
}

/** Something that the person must not miss. A red one is read out when it appears. */
export function Banner({tone, title, message, icon, children}: BannerProps): ReactElement {
  const {text, fill, border} = tones[tone];
  const alarming = tone === 'red';
  return (
    <Column
      role={alarming ? 'alert' : undefined}
      gap="sm"
      style={[styles.banner, {backgroundColor: fill, borderColor: border}]}
    >
      <Row top>
        <AppIcon shape={icon ?? (alarming ? CircleAlert : Info)} color={text} />
        <Column gap="xs" fill>
          <AppText kind="strong" color={text}>
            {title}
          </AppText>
          {message ? <AppText kind="small">{message}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {padding: space.md, borderRadius: radii.zone, borderWidth: 1},
});
