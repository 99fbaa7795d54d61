import type { IconName } from '@/components/Icon';
import type { RunningPhase } from '@/domain/runningPhase';

export const PHASE_ICONS = {
  work: 'moon',
  break: 'leaf',
} satisfies Record<RunningPhase['kind'], IconName>;
