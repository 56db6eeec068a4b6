import {memo, type ReactElement} from 'react';
import {Glow, RampFill} from '@/device/GradientFills';
import {glows, ramps} from '@/theme/tokens';

export {RampFill};

export const Backdrop = memo((): ReactElement => (
  <>
    <RampFill ramp={ramps.page} />
    <Glow color={glows.blue} x="104%" y="40%" />
    <Glow color={glows.green} x="40%" y="110%" />
  </>
));
