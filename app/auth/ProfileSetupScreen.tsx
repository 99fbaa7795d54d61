import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { TextLink } from '@/components/TextLink';
import { TitleBar } from '@/components/TitleBar';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSession } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { AuthLayout } from './AuthLayout';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

interface ProfileSetupScreenProps {
  userId: string;
  /** The name that Apple or Google provided, or the empty string. */
  suggestedName: string;
}

export function ProfileSetupScreen({
  userId,
  suggestedName,
}: ProfileSetupScreenProps) {
  const { t } = useTranslation();
  const form = useProfileForm(
    { userId, displayName: suggestedName, avatarUrl: null },
    useSession((state) => state.createProfile),
  );
  const signOut = useAction(
    useSession((state) => state.signOut),
    useErrorToast(),
  );

  return (
    <AuthLayout
      inputRef={form.nameInputRef}
      titleBar={
        <TitleBar
          trailing={
            <TextLink
              label={t('auth.profile.signOut')}
              color="onStoneSecondary"
              onPress={() => signOut.run()}
            />
          }
        />
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title" align="center">
          {t('auth.profile.setupTitle')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.profile.setupMessage')}
        </AppText>
      </View>
      <ProfileFields form={form} />
      <PillButton
        label={t('auth.profile.continue')}
        isPending={form.submit.isPending}
        onPress={() => form.submit.run()}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
