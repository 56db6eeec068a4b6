import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Stopwatch} from '@/components/plant/Stopwatch';
import {Button} from '@/components/ui/Buttons';
import {Square} from '@/components/ui/icons';
import {Hero} from '@/components/ui/Hero';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import type {RunningTimer} from '@/data/timerHooks';
import {colors} from '@/theme/tokens';
import {HeroWords} from './HeroWords';

const StopTimerSheet = lazyComponent(
  async () => (await import('@/components/plant/entries/StopTimerSheet')).StopTimerSheet,
  Nothing,
);

export function TimerHero({timer}: {timer: RunningTimer}): ReactElement {
  const navigation = useNavigation();
  const [stopping, setStopping] = useState(false);
  const close = (): void => setStopping(false);
  return (
    <Hero>
      <HeroWords
        eyebrow="Timer running"
        title={<Stopwatch timer={timer} color={colors.white} />}
        message={timer.subject}
      >
        <Button
          grow
          look="onHero"
          label="Open job"
          onPress={() => navigation.navigate('Order', {id: timer.orderId})}
        />
        <Button
          grow
          look="white"
          label="Stop timer"
          icon={Square}
          onPress={() => setStopping(true)}
        />
      </HeroWords>
      {stopping && (
        <StopTimerSheet timer={timer} onStopped={close} onKeepRunning={close} onClose={close} />
      )}
    </Hero>
  );
}
