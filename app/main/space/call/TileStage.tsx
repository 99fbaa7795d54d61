import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { VerandaIllustration } from '@/components/VerandaIllustration';
import type { Participant, Space } from '@/domain/models';
import { spacing } from '@/styles';
import { OpenSeatsTile } from '../participants/OpenSeats';
import { ParticipantTile } from '../participants/ParticipantTile';
import { TileGrid } from '../participants/TileGrid';
import { useSpaceActions } from '../useSpaceActions';
import { getTileLayout, MAX_WIDE_TILE_COUNT, type Size } from './callLayout';

const ILLUSTRATION_WIDTH_TO_AREA_HEIGHT_RATIO = 0.36;

export interface StageProps {
  self: Participant;
  peers: Participant[];
  area: Size;
  onParticipantPress: (participant: Participant) => void;
}

function WaitingCard({ space, area }: { space: Space; area: Size }) {
  const { t } = useTranslation();
  const { share } = useSpaceActions(space);
  return (
    <Card isPanel fill="stone" style={styles.waiting}>
      <VerandaIllustration
        hasFriend={false}
        width={area.height * ILLUSTRATION_WIDTH_TO_AREA_HEIGHT_RATIO}
      />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.spaced}
      >
        {t('space.waiting.title')}
      </AppText>
      <AppText variant="subhead" color="onStoneSecondary" align="center">
        {t('space.waiting.message')}
      </AppText>
      <PillButton
        {...share}
        icon="share-outline"
        variant="surface"
        size="small"
        style={styles.spaced}
      />
    </Card>
  );
}

/** The call without a focus session: one tile per participant. */
export function TileStage({
  space,
  self,
  peers,
  area,
  onParticipantPress,
}: StageProps & { space: Space }) {
  const participants = [self, ...peers];
  const { length: count } = participants;
  const { columnCount, avatarSize, hasEmptyCell } = getTileLayout(count, area);
  const variant = count <= MAX_WIDE_TILE_COUNT ? 'wide' : 'narrow';
  return (
    <>
      <TileGrid columnCount={columnCount} gap={spacing.sm} style={styles.grid}>
        {participants.map((participant) => (
          <ParticipantTile
            key={participant.userId}
            participant={participant}
            avatarSize={avatarSize}
            variant={variant}
            onPress={onParticipantPress}
          />
        ))}
        {hasEmptyCell && (
          <OpenSeatsTile
            count={space.capacity - count}
            variant={variant}
            avatarSize={avatarSize}
          />
        )}
      </TileGrid>
      {peers.length === 0 && <WaitingCard space={space} area={area} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  waiting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  spaced: { marginTop: spacing.sm },
});
