import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { PillButton } from '@/components/PillButton';
import { TextField } from '@/components/TextField';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/limits';
import { spacing } from '@/styles';
import type { ProfileForm } from './useProfileForm';

const AVATAR_SIZE = 96;

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const {
    preview,
    nameInputRef,
    changeName,
    pickAvatar,
    removeAvatar,
    submit,
  } = form;
  const hasPhoto = preview.avatarUrl !== null;
  const displayName = preview.displayName.trim();

  return (
    <View style={styles.fields}>
      <View style={styles.avatar}>
        {hasPhoto || displayName ? (
          <Avatar user={{ ...preview, displayName }} size={AVATAR_SIZE} />
        ) : (
          <IconTile
            icon="person-outline"
            size={AVATAR_SIZE}
            color="onStoneSecondary"
            fill="stone"
            isRound
          />
        )}
      </View>
      <View style={styles.photoButtons}>
        <PillButton
          label={t(`auth.profile.${hasPhoto ? 'changePhoto' : 'addPhoto'}`)}
          icon={hasPhoto ? undefined : 'image-outline'}
          variant="soft"
          size="small"
          isPending={pickAvatar.isPending}
          onPress={() => pickAvatar.run()}
        />
        {hasPhoto && (
          <PillButton
            label={t('auth.profile.remove')}
            aria-label={t('auth.profile.removePhoto')}
            variant="muted"
            size="small"
            onPress={removeAvatar}
          />
        )}
      </View>
      <TextField
        ref={nameInputRef}
        label={t('auth.profile.name')}
        placeholder={t('auth.profile.namePlaceholder')}
        value={preview.displayName}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        errorMessage={submit.nameErrorText}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  avatar: { alignItems: 'center' },
  photoButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
