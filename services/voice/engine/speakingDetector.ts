export const LEVEL_POLL_INTERVAL_MS = 200;
/** -40 dBFS: above a noise-suppressed room, below quiet speech. */
const SPEAKING_LEVEL = 0.01;
/** Bridges the pauses between words. */
export const SPEAKING_HOLD_POLL_COUNT = 3;

/** Reports who is speaking, on change, until the returned function is called. */
export function startSpeakingDetector(
  readLevels: () => [userId: string, level: number][],
  onChange: (userIds: string[]) => void,
): () => void {
  /** For each speaker, the polls that remain until they count as silent. */
  let remainingPolls = new Map<string, number>();
  const getSpeakerIds = () => [...remainingPolls.keys()];

  function getRemainingPolls(userId: string, level: number) {
    if (level >= SPEAKING_LEVEL) return SPEAKING_HOLD_POLL_COUNT;
    return (remainingPolls.get(userId) ?? 0) - 1;
  }

  const timer = setInterval(() => {
    const previousIds = getSpeakerIds();
    remainingPolls = new Map(
      readLevels()
        .map(([id, level]) => [id, getRemainingPolls(id, level)] as const)
        .filter(([, pollCount]) => pollCount > 0),
    );
    const speakerIds = getSpeakerIds();
    if (speakerIds.join() !== previousIds.join()) onChange(speakerIds);
  }, LEVEL_POLL_INTERVAL_MS);

  return () => clearInterval(timer);
}
