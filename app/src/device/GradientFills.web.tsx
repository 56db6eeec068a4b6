import type {ReactElement} from 'react';
import {GLOW_OPACITY} from '@/theme/tokens';
import type {GlowProps, RampProps} from './twinProps';

const OVER_PARENT = {position: 'absolute', inset: 0, pointerEvents: 'none'} as const;

export function RampFill({ramp, diagonal}: RampProps): ReactElement {
  const stops = ramp.map(([offset, color]) => `${color} ${offset * 100}%`).join();
  const background = `linear-gradient(to bottom ${diagonal ? 'right' : ''}, ${stops})`;
  return <div style={{...OVER_PARENT, background}} />;
}

export function Glow({color, x, y}: GlowProps): ReactElement {
  const alpha = Math.round(GLOW_OPACITY * 255).toString(16);
  const background = `radial-gradient(50% 50% at ${x} ${y}, ${color}${alpha}, transparent)`;
  return <div style={{...OVER_PARENT, background}} />;
}
