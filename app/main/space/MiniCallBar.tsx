import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Countdown } from '@/app/main/focus/Countdown';
import { PHASE_ICONS } from '@/app/main/focus/phaseIcons';
import { PhaseRing } from '@/app/main/focus/PhaseRing';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PhaseTheme } from '@/components/PhaseTheme';
import { PressTarget } from '@/components/PressTarget';
import { RoundButton } from '@/components/RoundButton';
import { Spinner } from '@/components/Spinner';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { CallEndReason } from '@/domain/callEnd';
import type { Space } from '@/domain/models';
import { useRunningPhase } from '@/hooks/useServerTime';
import { useSpace } from '@/hooks/useSpace';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { useAudio, useCall } from '@/hooks/useStores';
import { sizes, spacing, useTheme, type ColorToken } from '@/styles';
import { formatEnding } from './formatEnding';
import { useLeaveButton, useMuteButton } from './useCallButtons';

const LEADING_SIZE = 36;

interface BarFrameProps {
  spaceId: string;
  fill: ColorToken;
  leading: ReactNode;
  title: string;
  titleLineCount?: number;
  status: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

function BarFrame(props: BarFrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useMainNavigation();
  const { spaceId, fill, leading, title, titleLineCount = 1, status } = props;
  return (
    <Card
      isPanel
      isPadded={false}
      fill={fill}
      testID="mini-call-bar"
      style={[styles.bar, { boxShadow: `0 2px 10px ${colors.shadow}` }]}
    >
      <PressTarget
        accessibilityHint={t('space.bar.openHint')}
        style={styles.target}
        onPress={() => navigation.navigate('Space', { spaceId })}
      >
        <View aria-hidden style={styles.leading}>
          {leading}
        </View>
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={titleLineCount}>
            {title}
          </AppText>
          <AppText variant="subhead" color="textSecondary" numberOfLines={1}>
            {status}
          </AppText>
        </View>
      </PressTarget>
      {props.children}
    </Card>
  );
}

function ActiveBar({ space }: { space: Space }) {
  const { t } = useTranslation();
  const getTitle = useSpaceTitle();
  const session = space.focus;
  const phase = useRunningPhase(session);
  const muteButton = useMuteButton('muted');
  const leaveButton = useLeaveButton('dangerSoft');
  const isReconnecting = useCall(({ status }) => status === 'reconnecting');
  const audioText = useAudio(({ voiceStatus, muteReason }) => {
    if (voiceStatus === 'failed') return t('space.bar.noVoice');
    return muteReason ? t('space.bar.muted') : t('space.voice.micOn');
  });
  const statusText = isReconnecting ? t('space.reconnecting.title') : audioText;

  const content =
    session && phase
      ? {
          leading: (
            <PhaseRing
              session={session}
              phase={phase}
              size={LEADING_SIZE}
              strokeWidth={3}
            >
              <Icon
                name={PHASE_ICONS[phase.kind]}
                size={16}
                color="phaseProgress"
              />
            </PhaseRing>
          ),
          status: (
            <>
              {!isReconnecting && `${t(`focus.phase.${phase.kind}`)} `}
              <Countdown
                session={session}
                phase={phase}
                variant="subhead"
                weight="semibold"
                color="primary"
              />
              {` · ${statusText}`}
            </>
          ),
        }
      : {
          leading: (
            <IconTile
              icon="headset"
              size={LEADING_SIZE}
              color="success"
              fill="successSoft"
              isRound
            />
          ),
          status: isReconnecting
            ? statusText
            : `${t('space.bar.call')} · ${statusText}`,
        };

  return (
    <PhaseTheme phase={phase?.kind ?? null}>
      <BarFrame
        spaceId={space.spaceId}
        fill="surface"
        title={getTitle(space)}
        leading={isReconnecting ? <Spinner color="warning" /> : content.leading}
        status={content.status}
      >
        <RoundButton size={sizes.touchTarget} iconSize={22} {...muteButton} />
        <RoundButton size={sizes.touchTarget} iconSize={22} {...leaveButton} />
      </BarFrame>
    </PhaseTheme>
  );
}

function EndedBar({
  spaceId,
  reason,
}: {
  spaceId: string;
  reason: CallEndReason;
}) {
  const { t } = useTranslation();
  const dismissEnding = useCall((state) => state.dismissEnding);
  const { icon, title } = formatEnding(t, reason);
  useAnnouncement(title);
  return (
    <BarFrame
      spaceId={spaceId}
      fill="warningSoft"
      leading={<Icon name={icon} size={24} color="warning" />}
      title={title}
      titleLineCount={3}
      status={t('space.bar.ended')}
    >
      <RoundButton
        label={t('common.close')}
        icon="close"
        size={sizes.touchTarget}
        onPress={dismissEnding}
      />
    </BarFrame>
  );
}

/** The current call, or why it ended. It is hidden for `visibleSpaceId`, whose screen shows the same. */
export function MiniCallBar({ visibleSpaceId }: { visibleSpaceId?: string }) {
  const isFocused = useIsFocused();
  const space = useSpace(useCall(({ entry }) => entry?.spaceId));
  const ending = useCall((state) => state.ending);

  if (space && space.spaceId !== visibleSpaceId) {
    return <ActiveBar space={space} />;
  }
  // A covered screen must not announce the ending.
  if (ending && ending.spaceId !== visibleSpaceId && isFocused) {
    return <EndedBar {...ending} />;
  }
  return null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingEnd: spacing.sm,
    overflow: 'visible',
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
  },
  leading: { width: LEADING_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
});
