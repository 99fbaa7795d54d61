import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FocusDial } from '@/app/main/focus/FocusDial';
import { FocusProgress } from '@/app/main/focus/FocusProgress';
import type { PhaseProps } from '@/app/main/focus/useRemainingTime';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { useAudio } from '@/hooks/useStores';
import { avatarSizes, spacing } from '@/styles';
import {
  PARTICIPANT_ROW_HEIGHT,
  ParticipantRow,
} from '../participants/ParticipantRow';
import { ParticipantTile } from '../participants/ParticipantTile';
import { TileGrid } from '../participants/TileGrid';
import {
  FOCUS_GRID_COLUMN_COUNT,
  getDialSize,
  MAX_WIDE_TILE_COUNT,
} from './callLayout';
import { getDialCaptionKey } from './dialCaption';
import type { StageProps } from './TileStage';

const GRID_ROW_HEIGHT = 74;
/** The timeline, its caption and the gaps around the dial. */
const PROGRESS_HEIGHT = 92;

/** The work and break phases: the dial above the people and their goals. */
export function FocusStage({
  session,
  phase,
  self,
  peers,
  area,
  onParticipantPress,
}: StageProps & PhaseProps) {
  const { t } = useTranslation();
  const captionKey = useAudio(({ muteReason }) =>
    getDialCaptionKey(phase.kind, muteReason, peers),
  );
  // The user always has a row, which holds the goal controls.
  const hasGrid = peers.length >= MAX_WIDE_TILE_COUNT;
  const rowParticipants = hasGrid ? [self] : [self, ...peers];
  const gridRowCount = hasGrid
    ? Math.ceil(peers.length / FOCUS_GRID_COLUMN_COUNT)
    : 0;
  const peopleHeight =
    rowParticipants.length * PARTICIPANT_ROW_HEIGHT +
    gridRowCount * GRID_ROW_HEIGHT;

  return (
    <>
      <View style={styles.timer}>
        <FocusDial
          session={session}
          phase={phase}
          size={getDialSize(area.height - PROGRESS_HEIGHT - peopleHeight)}
          caption={t(`space.caption.${captionKey}`)}
        />
        <View style={styles.progress}>
          <FocusProgress session={session} phase={phase} />
        </View>
      </View>
      <Card isPanel isPadded={false}>
        {rowParticipants.map((participant, index) => (
          <Fragment key={participant.userId}>
            {index > 0 && <Divider inset="avatar" />}
            <ParticipantRow
              participant={participant}
              isInCall
              onPress={onParticipantPress}
            />
          </Fragment>
        ))}
        {hasGrid && (
          <>
            <Divider />
            <TileGrid columnCount={FOCUS_GRID_COLUMN_COUNT} style={styles.grid}>
              {peers.map((peer) => (
                <ParticipantTile
                  key={peer.userId}
                  participant={peer}
                  avatarSize={avatarSizes.grid}
                  variant="bare"
                  onPress={onParticipantPress}
                />
              ))}
            </TileGrid>
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  progress: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
  grid: { padding: spacing.xs },
});
