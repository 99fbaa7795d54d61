import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { PillButton } from '@/components/PillButton';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDevice, useSession } from '@/hooks/useStores';
import type { SignInProvider } from '@/services/device/Device';
import { spacing } from '@/styles';

const BUTTON_PROPS = {
  apple: { icon: 'logo-apple', variant: 'apple' },
  google: { icon: 'logo-google', variant: 'outline' },
} as const;

function ProviderButton({ provider }: { provider: SignInProvider }) {
  const { t } = useTranslation();
  const signIn = useAction(
    useSession((state) => state.signInWithProvider),
    useErrorToast(),
  );
  return (
    <PillButton
      {...BUTTON_PROPS[provider.id]}
      label={t(`auth.welcome.provider.${provider.id}`)}
      isPending={signIn.isPending}
      onPress={() => signIn.run(provider)}
    />
  );
}

export function ProviderButtons() {
  const { t } = useTranslation();
  const { signInProviders } = useDevice();
  if (signInProviders.length === 0) return null;

  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <AppText variant="subhead" color="textSecondary">
          {t('auth.welcome.or')}
        </AppText>
        <Divider style={styles.line} />
      </View>
      {signInProviders.map((provider) => (
        <ProviderButton key={provider.id} provider={provider} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
