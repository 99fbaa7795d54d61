import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabScreenProps } from '@/app/navigation/routes';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { RowGroup } from '@/components/RowGroup';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { SettingsRow } from '@/components/SettingsRow';
import { useCall, usePreferences, useSession } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { AccountActionRow } from './AccountActionRow';
import { AlertRows } from './AlertRows';
import { Footnote } from './Footnote';
import { PermissionBanner } from './PermissionBanner';
import { ProfileRow } from './ProfileRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const language = usePreferences((state) => state.language);
  const signOut = useSession((state) => state.signOut);
  const deleteAccount = useSession((state) => state.deleteAccount);
  const isInCall = useCall(({ entry }) => entry !== null);

  return (
    <ScreenFrame edges={['top']}>
      <LargeTitleBar title={t('common.tabs.settings')} />
      <ScreenScroll contentContainerStyle={styles.content}>
        <RowGroup>
          <ProfileRow onPress={() => navigation.navigate('EditProfile')} />
        </RowGroup>

        <SectionHeading title={t('settings.sections.alerts')} />
        <PermissionBanner />
        <AlertRows />
        <Footnote text={t('settings.alerts.deliveryNote')} />

        <SectionHeading title={t('settings.sections.general')} />
        <RowGroup dividerInset="icon">
          <SettingsRow
            icon="language-outline"
            title={t('settings.language.title')}
            value={t(`settings.language.names.${language}`)}
            hasChevron
            onPress={() => navigation.navigate('Language')}
          />
          <SettingsRow
            icon="musical-notes-outline"
            title={t('settings.focusSounds')}
            hasChevron
            onPress={() => navigation.navigate('FocusSignal')}
          />
          <SettingsRow
            icon="stats-chart-outline"
            title={t('settings.focusHistory')}
            hasChevron
            onPress={() => navigation.navigate('FocusHistory')}
          />
        </RowGroup>

        <SectionHeading title={t('settings.sections.account')} />
        <RowGroup dividerInset="icon">
          <SettingsRow
            icon="ban-outline"
            title={t('friends.blocked.title')}
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <AccountActionRow
            icon="log-out-outline"
            label={t('settings.signOut.label')}
            title={t('settings.signOut.title')}
            message={t(
              isInCall
                ? 'settings.signOut.inCallMessage'
                : 'settings.signOut.message',
            )}
            perform={signOut}
          />
          <AccountActionRow
            icon="trash-outline"
            label={t('settings.deleteAccount.label')}
            title={t('settings.deleteAccount.title')}
            message={t('settings.deleteAccount.message')}
            isDestructive
            perform={deleteAccount}
          />
        </RowGroup>
      </ScreenScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
