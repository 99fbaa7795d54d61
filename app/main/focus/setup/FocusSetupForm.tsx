import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { useDevice, usePreferences } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { GoalField } from '../GoalField';
import { SchedulePreview } from './SchedulePreview';
import { SettingsFields } from './SettingsFields';
import type { GoalDraft } from '../useGoalDraft';
import { useStartFocus } from '../useStartFocus';

interface FocusSetupFormProps {
  goalDraft: GoalDraft;
  onClose(): void;
}

export function FocusSetupForm({ goalDraft, onClose }: FocusSetupFormProps) {
  const { t } = useTranslation();
  const { SheetTextInput } = useDevice();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const lastSettings = usePreferences((state) => state.lastFocusSettings);
  const [settings, setSettings] = useState(lastSettings);
  const [isGoalFocused, setIsGoalFocused] = useState(false);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const goalOffset = useRef(0);
  const start = useStartFocus(onClose);

  function scrollToGoal() {
    scrollView.current?.scrollTo({ y: goalOffset.current - spacing.sm });
  }

  function submitForm() {
    if (goalDraft.save()) void start.run(settings);
    else scrollToGoal();
  }

  return (
    <View
      role="dialog"
      aria-modal
      // React Native's View ignores `aria-modal`.
      accessibilityViewIsModal
      aria-label={t('focus.setup.title')}
      onAccessibilityEscape={onClose}
      style={styles.form}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t('focus.setup.title')}
        </AppText>
        <RoundButton
          label={t('common.close')}
          icon="close"
          variant="muted"
          size={32}
          iconSize={20}
          onPress={onClose}
        />
      </View>
      <BottomSheetScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
        // The keyboard shortens the sheet, which can push the field out of view.
        onLayout={() => isGoalFocused && scrollToGoal()}
      >
        <AppText variant="subhead" color="textSecondary">
          {t('focus.setup.description')}
        </AppText>
        <SettingsFields settings={settings} onChange={setSettings} />
        <View
          onLayout={(event) => {
            goalOffset.current = event.nativeEvent.layout.y;
          }}
        >
          <GoalField
            draft={goalDraft}
            labelPosition={fontScale > 1.3 ? 'above' : 'inline'}
            InputComponent={SheetTextInput}
            onFocus={() => setIsGoalFocused(true)}
            onBlur={() => setIsGoalFocused(false)}
          />
        </View>
        <SchedulePreview settings={settings} />
      </BottomSheetScrollView>
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <ErrorText message={start.errorText} />
        <PillButton
          label={t('focus.setup.start')}
          icon="timer-outline"
          size="large"
          isPending={start.isPending}
          onPress={submitForm}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  fields: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
