import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { useProfile } from '@/hooks/useStores';
import { avatarSizes, spacing } from '@/styles';

export function ProfileRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <PressTarget style={styles.row} onPress={onPress}>
      <Avatar user={profile} size={avatarSizes.profile} />
      <View style={styles.texts}>
        <AppText variant="title">{profile.displayName}</AppText>
        <AppText variant="subhead" color="textSecondary">
          {t('settings.editProfile')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    paddingStart: spacing.lg,
  },
  texts: { flex: 1 },
});
