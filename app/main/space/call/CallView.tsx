import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusSetupSheet } from '@/app/main/focus/FocusSetupSheet';
import { GoalDialog } from '@/app/main/focus/GoalDialog';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { PhaseTheme } from '@/components/PhaseTheme';
import { RoundButton } from '@/components/RoundButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { TitleBar } from '@/components/TitleBar';
import { type Participant, type Space, toPerson } from '@/domain/models';
import type { RunningPhase } from '@/domain/runningPhase';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { useProfile } from '@/hooks/useStores';
import { sizes, spacing } from '@/styles';
import { useParticipantMenu } from '../participants/useParticipantMenu';
import { useSpaceActions } from '../useSpaceActions';
import { AudioBanners, ReconnectingBanner } from './CallBanners';
import { CALL_CONTROLS_HEIGHT, CallControls } from './CallControls';
import type { Size } from './callLayout';
import { FocusStage } from './FocusStage';
import { TileStage } from './TileStage';

interface CallViewProps {
  space: Space;
  participants: Participant[];
  phase: RunningPhase | null;
}

/** The user is in the call before the space document lists them. */
function useSelf(participants: Participant[]): Participant {
  const user = useProfile();
  const unlistedSelf = useMemo(
    () => ({
      ...toPerson(user.userId, user),
      muted: true,
      goal: '',
      goalDone: false,
    }),
    [user],
  );
  return (
    participants.find(({ userId }) => userId === user.userId) ?? unlistedSelf
  );
}

/** The area between the title bar and the controls. Computed, so that the first frame is final. */
function useStageArea(): Size {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return {
    width: width - 2 * spacing.lg,
    height: height - top - bottom - sizes.titleBar - CALL_CONTROLS_HEIGHT,
  };
}

function CallTitleBar({
  space,
  participantCount,
}: {
  space: Space;
  participantCount: number;
}) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const getTitle = useSpaceTitle();
  const { share, edit } = useSpaceActions(space);
  return (
    <TitleBar
      hasIconSides
      title={getTitle(space)}
      subtitle={t('space.occupancy', {
        type: t(`common.spaceType.${space.type}`),
        present: participantCount,
        capacity: space.capacity,
      })}
      exit={{
        kind: 'collapse',
        label: t('space.minimize'),
        // The tabs are where the mini call bar is.
        onPress: () => navigation.popToTop(),
      }}
      trailing={
        <RoundButton
          icon={edit ? 'create-outline' : 'share-outline'}
          style={styles.titleAction}
          {...(edit ?? share)}
        />
      }
    />
  );
}

/** The space that the user is in. */
export function CallView({ space, participants, phase }: CallViewProps) {
  const self = useSelf(participants);
  const area = useStageArea();
  const { openMenu, menu } = useParticipantMenu(space);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const selfId = self.userId;
  const peers = participants.filter(({ userId }) => userId !== selfId);
  const handleParticipantPress = useCallback(
    (participant: Participant) =>
      participant.userId === selfId
        ? setIsEditingGoal(true)
        : openMenu(participant),
    [openMenu, selfId],
  );
  const stageProps = {
    self,
    peers,
    area,
    onParticipantPress: handleParticipantPress,
  };

  return (
    <>
      {/* The sheet is not a native modal, so screen readers would still reach the call. */}
      <View
        accessibilityElementsHidden={isSetupOpen}
        importantForAccessibility={isSetupOpen ? 'no-hide-descendants' : 'auto'}
        style={styles.call}
      >
        <PhaseTheme phase={phase?.kind ?? null}>
          <ScreenFrame>
            <CallTitleBar space={space} participantCount={peers.length + 1} />
            <ReconnectingBanner />
            <ScreenScroll
              alwaysBounceVertical={false}
              contentContainerStyle={styles.stage}
            >
              <AudioBanners />
              {space.focus && phase ? (
                <FocusStage
                  session={space.focus}
                  phase={phase}
                  {...stageProps}
                />
              ) : (
                <TileStage space={space} {...stageProps} />
              )}
            </ScreenScroll>
            <CallControls
              phaseKind={phase?.kind ?? null}
              onStartFocus={() => setIsSetupOpen(true)}
            />
          </ScreenFrame>
        </PhaseTheme>
      </View>
      <FocusSetupSheet
        isOpen={isSetupOpen}
        currentGoal={self.goal}
        onClose={() => setIsSetupOpen(false)}
      />
      <GoalDialog
        isVisible={isEditingGoal}
        goal={self.goal}
        onClose={() => setIsEditingGoal(false)}
      />
      {menu}
    </>
  );
}

const styles = StyleSheet.create({
  call: { flex: 1 },
  titleAction: { marginEnd: -spacing.xs },
  stage: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
