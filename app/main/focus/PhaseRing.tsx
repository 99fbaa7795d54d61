import type { ComponentProps } from 'react';
import { ProgressRing } from '@/components/ProgressRing';
import { SECOND_MS } from '@/domain/time';
import { type PhaseProps, useRemainingTime } from './useRemainingTime';

type PhaseRingProps = PhaseProps &
  Omit<ComponentProps<typeof ProgressRing>, 'fraction'>;

/** A ring whose arc is the time left. A tick does not re-render `children`. */
export function PhaseRing({ session, phase, ...ringProps }: PhaseRingProps) {
  const { remainingFraction } = useRemainingTime({ session, phase }, SECOND_MS);
  return <ProgressRing fraction={remainingFraction} {...ringProps} />;
}
