import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PlantPage} from '@/components/plant/PlantPage';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {Image} from '@/components/ui/icons';
import {AppText, Caption} from '@/components/ui/AppText';
import {failureText} from '@/data/failures';
import {readLabelPhoto} from '@/device/labelPhoto';
import {colors} from '@/theme/tokens';
import {startSightings} from './sightings';
import {TagEntry} from './TagEntry';
import type {Scanning} from './useScanning';
import {Viewfinder} from './Viewfinder';

interface ScannerProps {
  title: string;
  subtitle?: string;
  instruction: string;
  /** The button beside the tag field. */
  submitLabel: string;
  scanning: Scanning;
  /** A sheet is open over it. */
  paused?: boolean;
  children?: ReactNode;
}

async function takePhoto({take, say}: Scanning): Promise<void> {
  try {
    const texts = await readLabelPhoto?.(() => say({tone: 'waiting', title: 'Reading the photo…'}));
    if (texts?.length === 0) {
      const message = 'Fill the picture with the label and hold still, or type the tag.';
      say({tone: 'unsure', title: 'No code in this photo', message});
    } else if (Array.isArray(texts)) {
      take(texts, 'scanned');
    }
  } catch (error) {
    say({tone: 'unsure', title: 'Couldn’t read the photo', message: failureText(error)});
  }
}

/** The ways to give a tag: the live camera, a photo, a handheld scanner, and typing. */
export function Scanner(props: ScannerProps): ReactElement {
  const {scanning} = props;
  const listening = useIsFocused() && !props.paused && !scanning.accepted;
  const [arrived] = useState(startSightings);
  return (
    <PlantPage form title={props.title} subtitle={props.subtitle}>
      <Column style={styles.lane}>
        <AppText kind="lead" centred>
          {props.instruction}
        </AppText>
        <Viewfinder
          active={listening}
          verdict={scanning.verdict}
          onReaderFailed={({message}) =>
            scanning.say({tone: 'unsure', title: 'Can’t scan yet', message})
          }
          onCodes={texts => arrived(texts, Date.now()) && scanning.take(texts, 'scanned')}
        />
        <Row aria-hidden gap="md">
          <View style={styles.rule} />
          <Caption>or</Caption>
          <View style={styles.rule} />
        </Row>
        <TagEntry
          submitLabel={props.submitLabel}
          listening={listening}
          onTyped={tag => scanning.take([tag], 'typed')}
          onHandheld={scanning.takeKeys}
        />
        {readLabelPhoto && (
          <Button
            look="white"
            icon={Image}
            label="Use a photo of the label"
            onPress={() => takePhoto(scanning)}
          />
        )}
      </Column>
      {props.children}
    </PlantPage>
  );
}

const styles = StyleSheet.create({
  lane: {width: '100%', maxWidth: 460, alignSelf: 'center'},
  rule: {flex: 1, height: 1, backgroundColor: colors.hairline},
});
