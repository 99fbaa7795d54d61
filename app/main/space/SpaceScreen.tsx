import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import type { Space } from '@/domain/models';
import { useParticipants } from '@/hooks/useParticipants';
import { useRunningPhase } from '@/hooks/useServerTime';
import { useSpace } from '@/hooks/useSpace';
import { useCall, useUserStores } from '@/hooks/useStores';
import { CallView } from './call/CallView';
import { PhaseTransition } from './call/PhaseTransition';
import { SpaceDetail } from './detail/SpaceDetail';
import { UnavailableSpace } from './detail/UnavailableSpace';

/** Once the user has seen why the call in `spaceId` ended, the mini call bar need not repeat it. */
function useDismissEndingOnExit(spaceId: string) {
  const { call } = useUserStores();
  useFocusEffect(
    useCallback(
      () => () => {
        const { ending, dismissEnding } = call.getState();
        if (ending?.spaceId === spaceId) dismissEnding();
      },
      [call, spaceId],
    ),
  );
}

function AccessibleSpace({ space }: { space: Space }) {
  const participants = useParticipants(space.spaceId);
  const isInCall = useCall(({ entry }) => entry?.spaceId === space.spaceId);
  const phase = useRunningPhase(isInCall ? space.focus : null);
  return (
    <View style={styles.screen}>
      {isInCall ? (
        <CallView space={space} participants={participants} phase={phase} />
      ) : (
        <SpaceDetail space={space} participants={participants} />
      )}
      <PhaseTransition phase={phase?.kind ?? null} />
    </View>
  );
}

export function SpaceScreen({ route }: MainScreenProps<'Space'>) {
  const { spaceId } = route.params;
  const space = useSpace(spaceId);
  useDismissEndingOnExit(spaceId);
  return space && !space.isDeleted ? (
    <AccessibleSpace key={spaceId} space={space} />
  ) : (
    <UnavailableSpace spaceId={spaceId} isDeleted={Boolean(space)} />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
