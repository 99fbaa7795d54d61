import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';
import { MAX_GOAL_LENGTH } from '@/domain/limits';
import { countCharacters } from '@/domain/text';
import { spacing } from '@/styles';
import type { GoalDraft } from './useGoalDraft';

const COUNTER_MIN_LENGTH = 40;

interface GoalFieldProps extends Partial<ComponentProps<typeof TextField>> {
  draft: GoalDraft;
}

export function GoalField({ draft, ...fieldProps }: GoalFieldProps) {
  const { t } = useTranslation();
  const isLong = countCharacters(draft.text) >= COUNTER_MIN_LENGTH;
  return (
    <View style={styles.field}>
      <TextField
        label={t('focus.goal.label')}
        placeholder={t('focus.goal.placeholder')}
        returnKeyType="done"
        value={draft.text}
        characterLimit={isLong ? MAX_GOAL_LENGTH : undefined}
        errorMessage={draft.errorText}
        onChangeText={draft.setText}
        {...fieldProps}
      />
      <AppText variant="caption" weight="regular" color="textSecondary">
        {t('focus.goal.visibility')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
