import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorDetails } from '@/domain/errors';
import { parseInput } from '@/domain/parseInput';
import { goalSchema } from '@/domain/text';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useCall } from '@/hooks/useStores';
import { formatError } from '@/locales/formatError';

export type GoalDraft = ReturnType<typeof useGoalDraft>;

/** An edit of `savedGoal`, kept until it is saved or discarded. */
export function useGoalDraft(savedGoal: string) {
  const { t } = useTranslation();
  const setGoal = useCall((state) => state.setGoal);
  const showError = useErrorToast();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string>();
  const text = editedText ?? savedGoal;

  function replaceText(newText: string | null) {
    setEditedText(newText);
    setErrorText(undefined);
  }

  /** Returns false for invalid text. Does not await the write, which stays pending offline. */
  function save(): boolean {
    try {
      // Saving an unchanged goal would reset `goalDone`.
      if (parseInput(goalSchema, text) !== savedGoal) {
        setGoal(text).catch((error: unknown) => {
          setEditedText(text);
          showError(error);
        });
      }
      replaceText(null);
      return true;
    } catch (error) {
      setErrorText(formatError(t, getErrorDetails(error)));
      return false;
    }
  }

  return {
    text,
    errorText,
    setText: (newText: string) => replaceText(newText),
    discard: () => replaceText(null),
    save,
  };
}
