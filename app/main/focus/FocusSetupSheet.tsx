import { useEffect, useEffectEvent } from 'react';
import { useFocus } from '@/hooks/useStores';
import { FocusSetupForm } from './setup/FocusSetupForm';
import { SheetFrame } from './setup/SheetFrame';
import { useGoalDraft } from './useGoalDraft';

const CONTENT_HEIGHT = 672;

interface FocusSetupSheetProps {
  isOpen: boolean;
  currentGoal: string;
  onClose(): void;
}

/** Closes when a session starts, whoever started it. A typed goal applies to that session. */
export function FocusSetupSheet({
  isOpen,
  currentGoal,
  onClose,
}: FocusSetupSheetProps) {
  const goalDraft = useGoalDraft(currentGoal);
  const hasSession = useFocus((state) => state.session !== null);

  const joinSession = useEffectEvent(() => {
    if (!isOpen) return;
    goalDraft.save();
    onClose();
  });
  useEffect(() => {
    if (hasSession) joinSession();
  }, [hasSession]);

  if (!isOpen) return null;
  return (
    <SheetFrame contentHeight={CONTENT_HEIGHT} onClose={onClose}>
      <FocusSetupForm goalDraft={goalDraft} onClose={onClose} />
    </SheetFrame>
  );
}
