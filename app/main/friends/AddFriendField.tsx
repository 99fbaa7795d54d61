import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useDevice, useUserStores } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { extractFriendCode } from './extractFriendCode';

interface AddFriendFieldProps {
  value: string;
  isFromLink: boolean;
  onChangeText: (text: string) => void;
}

export function AddFriendField({
  value,
  isFromLink,
  onChangeText,
}: AddFriendFieldProps) {
  const { t } = useTranslation();
  const { social } = useUserStores();
  const device = useDevice();
  const [submittedValue, setSubmittedValue] = useState<string>();

  const request = useAction(async () => {
    setSubmittedValue(value);
    const { status } = await social.requestFriend(extractFriendCode(value));
    onChangeText('');
    Keyboard.dismiss();
    device.playHaptic('impact');
    Toast.show({ type: 'success', text1: t(`friends.add.${status}`) });
  });
  const errorMessage = value === submittedValue ? request.errorText : null;

  return (
    <View style={styles.field}>
      <TextField
        label={t('friends.add.label')}
        placeholder={t('friends.add.label')}
        labelPosition="hidden"
        icon="person-add-outline"
        value={value}
        errorMessage={errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={() => request.run()}
        trailing={
          <PillButton
            label={t('friends.add.submit')}
            variant={value === '' ? 'soft' : 'primary'}
            size="small"
            isPending={request.isPending}
            onPress={() => request.run()}
          />
        }
      />
      {isFromLink && !errorMessage && (
        <AppText variant="subhead" color="textSecondary">
          {t('friends.add.linkHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
