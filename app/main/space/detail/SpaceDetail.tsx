import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FocusCard } from '@/app/main/focus/FocusCard';
import { OfflineBanner } from '@/app/main/OfflineBanner';
import { BackTitleBar } from '@/app/navigation/BackTitleBar';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { RowGroup } from '@/components/RowGroup';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { StatusMessage } from '@/components/StatusMessage';
import { TextLink } from '@/components/TextLink';
import { VerandaIllustration } from '@/components/VerandaIllustration';
import type { Participant, Space } from '@/domain/models';
import { useRunningPhase } from '@/hooks/useServerTime';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { useCall, useIsOnline, useProfile } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { formatEnding } from '../formatEnding';
import { MiniCallBar } from '../MiniCallBar';
import { OpenSeatsRow } from '../participants/OpenSeats';
import { ParticipantRow } from '../participants/ParticipantRow';
import { useParticipantMenu } from '../participants/useParticipantMenu';
import { useSpaceActions } from '../useSpaceActions';
import { EnterFooter } from './EnterFooter';

const MIN_LARGE_TITLE_WIDTH = 390;
const ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT_RATIO = 0.26;

interface SpaceDetailProps {
  space: Space;
  participants: Participant[];
}

/** Omits the user's own row unless it belongs to another device: this device's row lags behind a leave. */
function usePresentParticipants(participants: Participant[]) {
  const { userId } = useProfile();
  const isOnline = useIsOnline();
  const isCallSettled = useCall(
    ({ status, ending }) => status === 'idle' || ending?.reason === 'replaced',
  );
  return isOnline && isCallSettled
    ? participants
    : participants.filter((participant) => participant.userId !== userId);
}

function SpaceHeading({ space }: { space: Space }) {
  const { t } = useTranslation();
  const getTitle = useSpaceTitle();
  const isOwner = useProfile().userId === space.owner.userId;
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH;
  const isRoom = space.type === 'room';
  const ownOrigin = isRoom ? 'ownRoom' : 'ownFree';
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="largeTitle"
        style={isNarrow && styles.narrowTitle}
      >
        {getTitle(space)}
      </AppText>
      <View style={styles.origin}>
        <Icon
          name={isRoom ? 'key-outline' : 'cafe-outline'}
          size={18}
          color="textSecondary"
        />
        <AppText color="textSecondary" style={styles.originText}>
          {t(`space.origin.${isOwner ? ownOrigin : space.type}`, {
            name: space.owner.displayName,
          })}
        </AppText>
      </View>
    </View>
  );
}

/** A space that the user may enter but is not in. */
export function SpaceDetail({ space, participants }: SpaceDetailProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();
  const { share, edit } = useSpaceActions(space);
  const phase = useRunningPhase(space.focus);
  const present = usePresentParticipants(participants);
  const { openMenu, menu } = useParticipantMenu(space);
  const endReason = useCall(({ ending }) =>
    ending?.spaceId === space.spaceId ? ending.reason : null,
  );
  const openSeatCount = space.capacity - present.length;

  return (
    <ScreenFrame>
      <BackTitleBar
        trailing={
          <View style={styles.actions}>
            {edit && <TextLink variant="body" {...edit} />}
            <RoundButton icon="share-outline" {...share} />
          </View>
        }
      />
      <ScreenScroll tabIndex={0}>
        <SpaceHeading space={space} />
        {endReason && (
          <Banner
            tone={endReason === 'replaced' ? 'info' : 'warning'}
            style={styles.section}
            {...formatEnding(t, endReason)}
          />
        )}
        {!isOnline && (
          <OfflineBanner
            message={t('common.offline.message')}
            style={styles.section}
          />
        )}
        {space.focus && phase && (
          <View style={styles.section}>
            <FocusCard session={space.focus} />
          </View>
        )}
        <SectionHeading
          title={t('space.hereNow')}
          detail={`${present.length}/${space.capacity}`}
        />
        {present.length === 0 ? (
          <Card isPadded={false}>
            <StatusMessage
              illustration={
                <VerandaIllustration
                  hasFriend={false}
                  width={height * ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT_RATIO}
                />
              }
              title={t('space.empty.title')}
              message={t('space.empty.message')}
            />
          </Card>
        ) : (
          <RowGroup dividerInset="avatar">
            {present.map((participant) => (
              <ParticipantRow
                key={participant.userId}
                participant={participant}
                isInCall={false}
                onPress={openMenu}
              />
            ))}
            {openSeatCount > 0 && <OpenSeatsRow count={openSeatCount} />}
          </RowGroup>
        )}
      </ScreenScroll>
      <MiniCallBar visibleSpaceId={space.spaceId} />
      <EnterFooter
        space={space}
        participants={present}
        isWorkPhase={phase?.kind === 'work'}
        hasCallEnded={endReason !== null}
      />
      {menu}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginEnd: -spacing.xs,
  },
  narrowTitle: { fontSize: 26, lineHeight: 34 },
  heading: { gap: 2 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  originText: { flex: 1 },
  section: { marginTop: spacing.lg },
});
