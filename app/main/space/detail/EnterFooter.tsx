import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { TextLink } from '@/components/TextLink';
import type { Participant, Space } from '@/domain/models';
import { useEnterSpace } from '@/hooks/useEnterSpace';
import { useCall, useDevice, useIsOnline, useProfile } from '@/hooks/useStores';
import { formatError } from '@/locales/formatError';
import { logFailure } from '@/services/logFailure';
import { spacing } from '@/styles';

interface EnterFooterProps {
  space: Space;
  participants: Participant[];
  isWorkPhase: boolean;
  hasCallEnded: boolean;
}

function useIsMicrophoneDenied(): boolean {
  const { microphone, isForeground } = useDevice();
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    function refreshStatus() {
      microphone
        .getStatus()
        .then((status) => setIsDenied(status === 'denied'))
        .catch(logFailure('Reading the microphone permission'));
    }
    refreshStatus();
    return isForeground.subscribe(refreshStatus);
  }, [isForeground, microphone]);
  return isDenied;
}

/** The most important consequence of pressing Enter. */
function useEntryHint({ space, participants, isWorkPhase }: EnterFooterProps): {
  icon: IconName;
  text: string;
} {
  const { t } = useTranslation();
  const { userId } = useProfile();
  const isInOtherCall = useCall(({ entry }) => entry !== null);
  const isMicrophoneDenied = useIsMicrophoneDenied();

  if (participants.some((participant) => participant.userId === userId)) {
    return {
      icon: 'phone-portrait-outline',
      text: t('space.hint.otherDevice'),
    };
  }
  if (participants.length >= space.capacity) {
    return {
      icon: 'people-outline',
      text: formatError(t, { reason: 'space-full', spaceType: space.type }),
    };
  }
  if (isInOtherCall) {
    return { icon: 'swap-horizontal', text: t('space.hint.leavesCall') };
  }
  if (isMicrophoneDenied) {
    return { icon: 'mic-off-outline', text: t('space.hint.listensOnly') };
  }
  return isWorkPhase
    ? { icon: 'mic-off-outline', text: t('space.hint.joinsMuted') }
    : { icon: 'mic-outline', text: t('space.hint.joinsUnmuted') };
}

/** Enter stays enabled for a full space: only the server knows whether a seat has expired. */
export function EnterFooter(props: EnterFooterProps) {
  const { t } = useTranslation();
  const { spaceId } = props.space;
  const isOnline = useIsOnline();
  const hint = useEntryHint(props);
  const enterSpace = useEnterSpace(spaceId);
  const leave = useCall((state) => state.leave);
  const status = useCall((state) => state.status);
  const pendingSpaceId = useCall(({ pendingEntry }) => pendingEntry?.spaceId);
  // Enter replaces Leave on screen, so a double tap on Leave would enter again.
  const isLeaving = status === 'leaving';
  const isEntering = pendingSpaceId === spaceId;

  return (
    <View style={styles.footer}>
      {isEntering && (
        <View style={styles.hint}>
          <AppText variant="subhead" color="textSecondary">
            {t('space.entering')}
          </AppText>
          {/* During another call the request cannot be cancelled, because it replaces that entry. */}
          {status === 'entering' && (
            <TextLink label={t('common.cancel')} onPress={() => void leave()} />
          )}
        </View>
      )}
      {!isEntering && isOnline && (
        <View style={styles.hint}>
          <Icon name={hint.icon} size={16} color="textSecondary" />
          <AppText
            variant="subhead"
            color="textSecondary"
            style={styles.hintText}
          >
            {hint.text}
          </AppText>
        </View>
      )}
      <PillButton
        label={t(props.hasCallEnded ? 'space.enterAgain' : 'space.enter')}
        icon="log-in-outline"
        size="large"
        isPending={isEntering}
        disabled={!isOnline || isLeaving || pendingSpaceId !== undefined}
        onPress={() => void enterSpace.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  hintText: { flexShrink: 1 },
});
