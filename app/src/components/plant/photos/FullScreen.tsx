import type {ReactElement, ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnstage} from '../../../device/Scene';
import {colors, sizes, space} from '../../../theme/tokens';
import {GlyphButton} from '../../ui/Buttons';
import {Row} from '../../ui/Flex';
import {X} from '../../ui/glyphs';
import {Txt} from '../../ui/Txt';
import {useBackCloses} from '../leaving';

interface FullScreenProps {
  title: string;
  onClose(): void;
  controls?: ReactNode;
  children: ReactNode;
}

/** The dark stage of the camera and the photo viewer. */
export function FullScreen({title, onClose, controls, children}: FullScreenProps): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  useBackCloses(onClose);
  return (
    <Modal
      visible={useOnstage(onClose)}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.stage, {paddingTop: top, paddingBottom: bottom}]}>
        <Row style={styles.bar}>
          <GlyphButton bare label="Dismiss" glyph={X} color={colors.white} onPress={onClose} />
          <Txt kind="lead" heading={2} color={colors.white} centred fill>
            {title}
          </Txt>
        </Row>
        <View style={styles.content}>{children}</View>
        <Row gap="xxl" style={styles.controls}>
          {controls}
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, backgroundColor: colors.viewfinder},
  bar: {padding: space.sm, paddingRight: sizes.touch + space.lg},
  content: {flex: 1, overflow: 'hidden'},
  controls: {justifyContent: 'center', padding: space.lg},
});
