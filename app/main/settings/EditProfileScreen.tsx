import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileFields } from '@/app/auth/ProfileFields';
import { useProfileForm } from '@/app/auth/useProfileForm';
import { DiscardPrompt } from '@/app/navigation/DiscardPrompt';
import { EditorTitleBar } from '@/app/navigation/EditorTitleBar';
import type { MainScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/Card';
import { FormScroll } from '@/components/FormScroll';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useProfile, useSession } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { Footnote } from './Footnote';

export function EditProfileScreen({
  navigation,
}: MainScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const updateProfile = useSession((state) => state.updateProfile);
  const [isSaved, setIsSaved] = useState(false);
  const form = useProfileForm(useProfile(), async (input) => {
    await updateProfile(input);
    setIsSaved(true);
  });

  // In an effect, so that `DiscardPrompt` has stopped blocking navigation.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ScreenFrame avoidsKeyboard>
      <EditorTitleBar
        title={t('auth.profile.editTitle')}
        isSaving={form.submit.isPending}
        onSave={form.submit.run}
      />
      <FormScroll inputRef={form.nameInputRef}>
        <Card style={styles.card}>
          <ProfileFields form={form} />
        </Card>
        <Footnote text={t('auth.profile.nameHint')} />
      </FormScroll>
      <DiscardPrompt hasChanges={form.hasChanges && !isSaved} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingTop: spacing.xxl },
});
