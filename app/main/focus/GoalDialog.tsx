import { useTranslation } from 'react-i18next';
import { ConfirmPanel } from '@/components/ConfirmPanel';
import { ModalFrame } from '@/components/ModalFrame';
import { GoalField } from './GoalField';
import { useGoalDraft } from './useGoalDraft';

interface GoalDialogProps {
  isVisible: boolean;
  goal: string;
  onClose(): void;
}

/** Only Cancel discards typed text; a backdrop press or Android back keeps it. */
export function GoalDialog({ isVisible, goal, onClose }: GoalDialogProps) {
  const { t } = useTranslation();
  const draft = useGoalDraft(goal);

  function saveGoal() {
    if (draft.save()) onClose();
  }

  function discardGoal() {
    draft.discard();
    onClose();
  }

  return (
    <ModalFrame
      isVisible={isVisible}
      label={t('focus.goal.dialogTitle')}
      hasInput
      onClose={onClose}
    >
      <ConfirmPanel
        title={t('focus.goal.dialogTitle')}
        confirmLabel={t('common.save')}
        cancelLabel={t('common.cancel')}
        onConfirm={saveGoal}
        onCancel={discardGoal}
      >
        <GoalField
          draft={draft}
          placeholder={t('focus.goal.example')}
          autoFocus
          onSubmitEditing={saveGoal}
        />
      </ConfirmPanel>
    </ModalFrame>
  );
}
