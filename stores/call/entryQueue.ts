import * as z from 'zod/v3';
import { type Entry, entrySchema } from '@/domain/models';
import { logFailure } from '@/services/logFailure';
import type { ClockStore } from '../clockStore';
import type { UserContext } from '../context';

/**
 * Sends enter and leave requests one at a time, so that a leave never overtakes
 * its entry. An entry stays on the device until its leave has succeeded, so one
 * that an outage or an app kill left behind is released at the next opportunity.
 */
export function createEntryQueue(context: UserContext, clock: ClockStore) {
  const { backend, device, lifetime } = context;
  const storedEntries = context.createUserValue(
    'entries',
    z.array(entrySchema),
  );
  const heldEntries = new Set<Entry>();
  const abandonedEntries = new Set<Entry>();
  let lastTask: Promise<unknown> = storedEntries
    .load()
    .then((entries) => entries?.forEach((each) => abandonedEntries.add(each)));

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    // The task's caller handles a rejection; the queue only waits for it.
    lastTask = Promise.allSettled([result]);
    return result;
  }

  function saveEntries() {
    void storedEntries.save([...heldEntries, ...abandonedEntries]);
  }

  function sendPendingLeaves(): Promise<void> {
    return enqueueTask(async () => {
      if (!device.isOnline.getValue() || lifetime.hasEnded()) return;
      for (const entry of abandonedEntries) {
        await backend.call('leaveSpace', entry);
        abandonedEntries.delete(entry);
        saveEntries();
      }
    }).catch(logFailure('leaveSpace'));
  }

  void sendPendingLeaves();
  lifetime.add(device.isOnline.subscribe(() => void sendPendingLeaves()));

  return {
    /** Resolves to null, unsent, if `entry` was left or the user signed out while it was queued. */
    sendEnter(entry: Entry, muted: boolean) {
      heldEntries.add(entry);
      return enqueueTask(async () => {
        if (!heldEntries.has(entry) || lifetime.hasEnded()) return null;
        saveEntries();
        return clock
          .getState()
          .sampleRequest(() => backend.call('enterSpace', { ...entry, muted }));
      });
    },
    /** Never rejects. Does nothing for an entry that `sendEnter` has not seen. */
    sendLeave(entry: Entry): Promise<void> {
      if (heldEntries.delete(entry)) abandonedEntries.add(entry);
      return sendPendingLeaves();
    },
  };
}
