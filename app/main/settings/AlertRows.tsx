import { useTranslation } from 'react-i18next';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { RowGroup } from '@/components/RowGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useAlerts, useContacts } from '@/hooks/useStores';
import { PendingAlertSettings } from './PendingAlertSettings';
import { QuietHoursRows } from './QuietHoursRows';
import { useAlertChanges } from './useAlertChanges';

export function AlertRows() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { setEnabled } = useAlertChanges();
  const settings = useAlerts((state) => state.settings);
  const contacts = useContacts((state) => state.items);
  if (!settings) return <PendingAlertSettings />;

  const friends = contacts.filter(({ relation }) => relation === 'friend');
  const mutedIds = new Set(settings.mutedFriendIds);
  const summary = t('settings.perFriend.summary', {
    onCount: friends.filter(({ userId }) => !mutedIds.has(userId)).length,
    friendCount: friends.length,
  });

  return (
    <RowGroup dividerInset="icon">
      <SwitchRow
        icon="notifications-outline"
        title={t('settings.alerts.enabled')}
        isOn={settings.enabled}
        onChange={setEnabled}
      />
      <SettingsRow
        icon="people-outline"
        title={t('settings.perFriend.title')}
        value={settings.enabled && friends.length > 0 ? summary : undefined}
        hasChevron
        onPress={() => navigation.navigate('FriendAlerts')}
      />
      <QuietHoursRows {...settings} />
    </RowGroup>
  );
}
