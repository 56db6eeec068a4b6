import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Column} from '@/components/ui/Flex';
import {type IconShape, IconTile} from '@/components/ui/AppIcon';
import {Wrench} from '@/components/ui/icons';
import {Backdrop} from '@/components/ui/Gradients';
import {AppText} from '@/components/ui/AppText';
import {space} from '@/theme/tokens';

interface EntryFrameProps {
  title: string;
  message?: string;
  icon?: IconShape;
  children: ReactNode;
}

/** The page of each step before Home. */
export function EntryFrame({
  title,
  message,
  icon = Wrench,
  children,
}: EntryFrameProps): ReactElement {
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
      <Backdrop />
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column style={styles.head}>
            <IconTile shape={icon} size={64} />
            <AppText kind="title" heading={1} centred>
              {title}
            </AppText>
            {message ? (
              <AppText quiet centred>
                {message}
              </AppText>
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
