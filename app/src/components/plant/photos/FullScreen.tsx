import type {ReactElement, ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnstage} from '@/device/Scene';
import {colors, sizes, space} from '@/theme/tokens';
import {IconButton} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {X} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';
import {useBackCloses} from '@/components/plant/leaving';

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
          <IconButton bare label="Dismiss" icon={X} color={colors.white} onPress={onClose} />
          <AppText kind="lead" heading={2} color={colors.white} centred fill>
            {title}
          </AppText>
        </Row>
        <View style={styles.content}>{children}</View>
        <Row wrap gap="xxl" style={styles.controls}>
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
