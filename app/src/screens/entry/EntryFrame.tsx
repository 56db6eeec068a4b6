import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Column} from '../../components/ui/Flex';
import {type GlyphShape, GlyphTile} from '../../components/ui/Glyph';
import {Wrench} from '../../components/ui/glyphs';
import {Backdrop} from '../../components/ui/Gradients';
import {Txt} from '../../components/ui/Txt';
import {space} from '../../theme/tokens';

interface EntryFrameProps {
  title: string;
  message?: string;
  glyph?: GlyphShape;
  children: ReactNode;
}

/** The page of each step before Home. */
export function EntryFrame({
  title,
  message,
  glyph = Wrench,
  children,
}: EntryFrameProps): ReactElement {
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
      <Backdrop />
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column style={styles.head}>
            <GlyphTile shape={glyph} size={64} />
            <Txt kind="title" heading={1} centred>
              {title}
            </Txt>
            {message ? (
              <Txt quiet centred>
                {message}
              </Txt>
            ) : null}
          </Column>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.lg,
    padding: space.lg,
  },
  head: {alignItems: 'center', paddingBottom: space.sm},
});
