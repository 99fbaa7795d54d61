import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openSpace } from '@/app/navigation/openSpace';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { OptionMenu } from '@/components/OptionMenu';
import { RoundButton } from '@/components/RoundButton';
import { Spinner } from '@/components/Spinner';
import type { Contact, Space } from '@/domain/models';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { useProfile } from '@/hooks/useStores';
import { radii, sizes, spacing, useTheme } from '@/styles';
import { useContactOptions } from './useContactOptions';

interface ContactRowProps {
  /** A friend, or the addressee of an outgoing request. */
  contact: Contact;
  /** The space that the friend is in, if the user may enter it. */
  space: Space | undefined;
  /** False while the spaces may be out of date. */
  isStatusKnown: boolean;
}

export const ContactRow = memo(function ContactRow({
  contact,
  space,
  isStatusKnown,
}: ContactRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { freeSpaceId } = useProfile();
  const navigation = useMainNavigation();
  const getSpaceTitle = useSpaceTitle();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { options, isMuted, isPending } = useContactOptions(contact);

  function getStatusText() {
    if (contact.relation !== 'friend') return t('friends.status.awaitingReply');
    if (!isStatusKnown) return undefined;
    if (!space) return t('friends.status.notInSpace');
    return space.spaceId === freeSpaceId
      ? t('friends.status.inMyFreeSpace')
      : t('friends.status.inSpace', { space: getSpaceTitle(space) });
  }

  const dotColors = {
    backgroundColor: colors.success,
    borderColor: colors.surface,
  };
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListRow
          title={contact.displayName}
          subtitle={getStatusText()}
          subtitleColor={space ? 'success' : 'textSecondary'}
          leading={
            <View>
              <Avatar user={contact} />
              {space && <View style={[styles.dot, dotColors]} />}
            </View>
          }
          trailing={
            isMuted && (
              <View
                accessible
                role="img"
                aria-label={t('friends.status.alertsMuted')}
              >
                <Icon name="notifications-off-outline" color="textSecondary" />
              </View>
            )
          }
          onPress={space && (() => openSpace(navigation, space.spaceId))}
        />
      </View>
      <View style={styles.menuButton}>
        {isPending ? (
          <Spinner color="textSecondary" />
        ) : (
          <RoundButton
            label={t('friends.menu.open', { name: contact.displayName })}
            icon="ellipsis-horizontal"
            variant="plainSecondary"
            size={sizes.touchTarget}
            iconSize={20}
            onPress={() => setIsMenuVisible(true)}
          />
        )}
      </View>
      <OptionMenu
        isVisible={isMenuVisible}
        title={contact.displayName}
        options={options}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  person: { flex: 1, marginEnd: -spacing.md },
  dot: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  menuButton: { width: sizes.touchTarget, alignItems: 'center' },
});
