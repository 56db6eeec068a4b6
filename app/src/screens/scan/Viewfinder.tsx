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
import type {Verdict} from './verdicts';

interface ViewfinderProps {
  active: boolean;
  verdict?: Verdict;
  onCodes(texts: string[]): void;
  onReaderFailed(error: Error): void;
}

const TROUBLES: Partial<Record<CameraState, {title: string; advice: string}>> = {
  denied: {
    title: 'Camera access is off',
    advice: openCameraSettings
      ? 'Allow the camera in Settings, or type the tag below.'
      : 'Allow the camera in this site’s settings, beside the address bar, or type the tag below.',
  },
  missing: {title: 'No camera found', advice: 'Type the tag below, or use a handheld scanner.'},
  silent: {
    title: 'The camera sends no picture',
    advice: 'Another app may be using it. Close that app, or type the tag below.',
  },
  insecure: {
    title: 'The live camera needs HTTPS',
    advice: 'This page came over plain HTTP. Use a photo of the label, or type the tag below.',
  },
};

function Trouble({state, onRetry}: {state: CameraState; onRetry(): void}): ReactElement {
  const settings = state === 'denied' && openCameraSettings;
  return (
    <Column gap="sm" style={styles.trouble}>
      <AppIcon shape={CameraOff} size={30} color={colors.onViewfinder} />
      <AppText kind="lead" role="status" centred color={colors.white}>
        {TROUBLES[state]?.title}
      </AppText>
      <AppText kind="small" centred color={colors.onViewfinder}>
        {TROUBLES[state]?.advice}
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

/** The live picture, or why there is none, with the verdict over its foot. */
export function Viewfinder({active, verdict, ...listeners}: ViewfinderProps): ReactElement {
  const [camera, setCamera] = useState({state: 'starting' as CameraState, hasTorch: false});
  const [torch, setTorch] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const {width, height} = useWindowDimensions();
  // Square where there is room, and lower where the tag field would be pushed out of sight.
  const side = Math.max(220, Math.min(width - 2 * space.lg, 460, height - 380));
  const troubled = camera.state in TROUBLES;

  return (
    <View style={[styles.frame, {minHeight: side}]}>
      <CameraView
        key={attempt}
        active={active}
        torch={torch}
        onState={(state, hasTorch) => setCamera({state, hasTorch})}
        {...listeners}
      />
      {troubled ? (
        <Trouble state={camera.state} onRetry={() => setAttempt(attempt + 1)} />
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
      {verdict && <VerdictPanel verdict={verdict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'flex-end',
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
