import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { PillButton } from '@/components/PillButton';
import { formatFriendCode } from '@/domain/codes';
import { formatLink } from '@/domain/links';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDevice, useProfile } from '@/hooks/useStores';
import { spacing } from '@/styles';

export function FriendCodeCard() {
  const { t } = useTranslation();
  const { friendCode } = useProfile();
  const device = useDevice();
  const showError = useErrorToast();
  const code = formatFriendCode(friendCode);

  const copy = useAction(async () => {
    await device.copyText(friendCode);
    device.playHaptic('selection');
    Toast.show({ type: 'success', text1: t('friends.code.copied') });
  }, showError);
  const share = useAction(() => {
    const link = formatLink({ kind: 'friend', friendCode });
    return device.shareText(t('friends.code.shareText', { code, link }));
  }, showError);

  return (
    <Card fill="stone" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="subhead" color="onStoneSecondary">
            {t('friends.code.title')}
          </AppText>
          <AppText
            variant="largeTitle"
            weight="semibold"
            selectable
            // Makes a screen reader spell the code.
            accessibilityLabel={[...friendCode].join(' ')}
            style={styles.code}
          >
            {code}
          </AppText>
        </View>
        <Logo size={40} />
      </View>
      <View style={styles.buttons}>
        <PillButton
          label={t('friends.code.copy')}
          icon="copy-outline"
          variant="surface"
          size="small"
          style={styles.button}
          onPress={() => copy.run()}
        />
        <PillButton
          label={t('friends.code.share')}
          icon="share-outline"
          size="small"
          style={styles.button}
          onPress={() => share.run()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
  code: { fontSize: 30, letterSpacing: 1.5 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
