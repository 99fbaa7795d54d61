import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { VerandaIllustration } from '@/components/VerandaIllustration';
import { useIsOnline } from '@/hooks/useStores';
import { spacing } from '@/styles';

export function NoFriendsCard() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Card isPadded={false} style={styles.noFriends}>
      <StatusMessage
        illustration={<VerandaIllustration hasFriend={false} width={300} />}
        title={t('home.noFriends.title')}
        message={t('home.noFriends.message')}
        action={{
          label: t('home.noFriends.action'),
          icon: 'person-add-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Friends' }),
        }}
      />
    </Card>
  );
}

export function NobodyWorkingCard() {
  const { t } = useTranslation();
  return (
    <Card isPadded={false} style={styles.nobodyWorking}>
      <ListRow
        leading={
          <IconTile
            icon="leaf-outline"
            color="success"
            fill="successSoft"
            isRound
          />
        }
        title={t('home.nobodyWorking.title')}
        subtitle={t('home.nobodyWorking.message')}
      />
    </Card>
  );
}

/** Shown until the server or the device's storage has provided spaces. */
export function SpacesPlaceholder() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenScroll>
      {isOnline ? (
        <>
          <SectionHeading title={t('home.sections.own')} isFirst />
          <SkeletonRows label={t('common.loading')} rowCount={4} />
        </>
      ) : (
        <StatusMessage
          icon="cloud-offline-outline"
          title={t('home.noCache.title')}
          message={t('home.noCache.message')}
          style={styles.centered}
        />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  noFriends: { marginTop: spacing.sm },
  nobodyWorking: { paddingVertical: spacing.sm },
  centered: { marginVertical: 'auto' },
});
