import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, IconButton} from '@/components/ui/Buttons';
import {Column} from '@/components/ui/Flex';
import {AppIcon} from '@/components/ui/AppIcon';
import {CameraOff, Flashlight} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';
import {type CameraState, CameraView, openCameraSettings} from '@/device/CameraView';
import {colors, radii, space} from '@/theme/tokens';
import {VerdictPanel} from './VerdictPanel';
import {isAcceptance, type Verdict} from './verdicts';

interface ViewfinderProps {
  active: boolean;
  verdict?: Verdict;
  /** What to do without a camera. */
  instead?: string;
  onCodes(texts: string[]): void;
  onReaderFailed(error: Error): void;
}

const troubleWith = (state: CameraState, instead: string): {title: string; advice: string} | null =>
  ({
    starting: null,
    live: null,
    denied: {
      title: 'Camera access is off',
      advice: openCameraSettings
        ? `Allow the camera in Settings, or ${instead}.`
        : `Allow the camera in this site’s settings, beside the address bar, or ${instead}.`,
    },
    missing: {title: 'No camera found', advice: `Use a handheld scanner, or ${instead}.`},
    silent: {
      title: 'The camera sends no picture',
      advice: `Another app may be using it. Close that app, or ${instead}.`,
    },
    insecure: {
      title: 'The live camera needs HTTPS',
      advice: `This page came over plain HTTP. Use a photo of the code, or ${instead}.`,
    },
  })[state];

interface TroubleProps {
  state: CameraState;
  title: string;
  advice: string;
  onRetry(): void;
}

function Trouble({state, title, advice, onRetry}: TroubleProps): ReactElement {
  const settings = state === 'denied' && openCameraSettings;
  return (
    <Column gap="sm" style={styles.trouble}>
      <AppIcon shape={CameraOff} size={30} color={colors.onViewfinder} />
      <AppText kind="lead" role="status" centred color={colors.white}>
        {title}
      </AppText>
      <AppText kind="small" centred color={colors.onViewfinder}>
        {advice}
      </AppText>
      {settings ? (
        <Button label="Open Settings" onPress={settings} />
      ) : (
        state !== 'insecure' && (
          <Button look="onHero" label="Try the camera again" onPress={onRetry} />
        )
      )}
    </Column>
  );
}

const CORNERS = [
  {top: 0, left: 0},
  {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
];

/** The live picture, or why there is none, with the verdict below it, so that the picture stays clear. */
export function Viewfinder({
  active,
  verdict,
  instead = 'type the tag below',
  ...listeners
}: ViewfinderProps): ReactElement {
  const [camera, setCamera] = useState({state: 'starting' as CameraState, hasTorch: false});
  const [torch, setTorch] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const {width, height} = useWindowDimensions();
  // Square where there is room, and lower where the tag field would be pushed out of sight.
  const side = Math.max(220, Math.min(width - 2 * space.lg, 460, height - 380));
  const trouble = troubleWith(camera.state, instead);

  if (verdict && isAcceptance(verdict)) {
    return (
      <View style={[styles.frame, {minHeight: side}]}>
        <VerdictPanel verdict={verdict} />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <View testID="picture" style={!(trouble && verdict) && {minHeight: side}}>
        <CameraView
          key={attempt}
          active={active}
          torch={torch}
          onState={(state, hasTorch) => setCamera({state, hasTorch})}
          {...listeners}
        />
        {trouble ? (
          <Trouble {...trouble} state={camera.state} onRetry={() => setAttempt(attempt + 1)} />
        ) : (
          <View style={styles.aim}>
            {CORNERS.map((corner, index) => (
              <View key={index} style={[styles.corner, corner]} />
            ))}
            {active && camera.state === 'starting' && (
              <AppText kind="small" centred color={colors.onViewfinder}>
                Starting the camera…
              </AppText>
            )}
          </View>
        )}
        {camera.hasTorch && (
          <IconButton
            bare
            role="switch"
            aria-checked={torch}
            label="Torch"
            icon={Flashlight}
            color={torch ? colors.primary : colors.white}
            onPress={() => setTorch(!torch)}
            style={[styles.torch, torch && styles.torchOn]}
          />
        )}
      </View>
      {verdict && <VerdictPanel verdict={verdict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.viewfinder,
    backgroundColor: colors.viewfinder,
  },
  trouble: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl},
  aim: {position: 'absolute', inset: '17%', justifyContent: 'center', pointerEvents: 'none'},
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.zone,
    borderColor: colors.primaryBright,
  },
  torch: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    zIndex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  torchOn: {backgroundColor: colors.white},
});
