import { expect, type Page } from '@playwright/test';
import { installAudioProbe, type StatsType } from './audioProbe';

const RECORDING_DURATION_MS = 1000;
/** IPv4 and UDP headers, which WebRTC statistics omit. */
const PACKET_OVERHEAD_BYTES = 28;
/** A STUN consent request or response with its headers, rounded up. */
const STUN_PACKET_BYTES = 128;

const sumValues = <Item>(items: Item[], getValue: (item: Item) => number) =>
  items.reduce((total, item) => total + getValue(item), 0);

export type VoiceClient = Awaited<ReturnType<typeof createVoiceClient>>;
type Speaker = { toneHz: number };

/**
 * Wraps an app `page` that was opened with `voice=real` and whose microphone
 * plays `toneHz`. Call it before the page enters a space.
 */
export async function createVoiceClient(page: Page, toneHz: number) {
  const getEngine = () => page.frame('voice-engine')!;
  const getStats = <Type extends StatsType>(type: Type) =>
    getEngine().evaluate(
      (name) => window.audioProbe.getStats(name as Type),
      type,
    );
  const getButton = (name: string) =>
    page.getByRole('button', { name, exact: true });

  await getButton('Enter').waitFor({ timeout: 60_000 });
  await getEngine().evaluate(installAudioProbe);
  // For the page that replaces the engine after a restart.
  await page.addInitScript(installAudioProbe);

  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');

  /** Applies to HTTP and to WebRTC. `latencyMs` is the minimum duration of a request, and delays each packet in both directions. */
  function setNetwork({ isOffline = false, latencyMs = 1 } = {}) {
    return session.send('Network.emulateNetworkConditions', {
      offline: isOffline,
      packetLoss: isOffline ? 100 : 0,
      latency: latencyMs,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }
  // Chromium applies conditions only to sockets that were opened under some.
  await setNetwork();

  const recordTones = () =>
    getEngine().evaluate(
      (durationMs) => window.audioProbe.recordTones(durationMs),
      RECORDING_DURATION_MS,
    );

  /** Resolves to the bytes sent on all open connections, headers included. */
  async function getSentByteCount() {
    const stunPacketCount = sumValues(
      await getStats('candidate-pair'),
      (pair) => pair.requestsSent + pair.responsesSent,
    );
    const mediaByteCount = sumValues(
      await getStats('transport'),
      (stats) => stats.bytesSent + stats.packetsSent * PACKET_OVERHEAD_BYTES,
    );
    return mediaByteCount + stunPacketCount * STUN_PACKET_BYTES;
  }

  return {
    page,
    toneHz,
    getEngine,
    getStats,
    getSentByteCount,
    setNetwork,
    clickButton: (name: string) => getButton(name).click(),
    getCaptureStates: () =>
      getEngine().evaluate(() => window.audioProbe.getCaptureStates()),
    getSentRtpPacketCount: async () =>
      sumValues(await getStats('outbound-rtp'), (stats) => stats.packetsSent),
    /** Resolves to the epoch time at which the tone of `speaker` was first played. */
    getFirstHeardAtMs: (speaker: Speaker) =>
      getEngine().evaluate(
        (frequencyHz) => window.audioProbe.getFirstHeardAtMs(frequencyHz),
        speaker.toneHz,
      ),
    resetFirstHeardTimes: () =>
      getEngine().evaluate(() => window.audioProbe.resetFirstHeardTimes()),
    /** Waits for a recording that holds the tones of `speakers` and no other. */
    expectToHear: (speakers: Speaker[]) =>
      expect
        .poll(recordTones, {
          message: `Tones heard by the client that plays ${toneHz} Hz`,
          intervals: [0],
          timeout: 45_000,
        })
        .toEqual(
          speakers.map((speaker) => speaker.toneHz).sort((a, b) => a - b),
        ),
  };
}

/** Waits until each of `clients` hears all the others. */
export async function expectFullMesh(clients: VoiceClient[]) {
  await Promise.all(
    clients.map((client) =>
      client.expectToHear(clients.filter((other) => other !== client)),
    ),
  );
}

/** Enters with each of `clients` in order, so that earlier ones are the offerers. */
export async function enterInOrder(clients: VoiceClient[]) {
  for (const client of clients) {
    await client.clickButton('Enter');
    await client.page
      .getByRole('button', { name: 'Leave', exact: true })
      .waitFor();
  }
}

export async function startCall(clients: VoiceClient[]) {
  await enterInOrder(clients);
  await expectFullMesh(clients);
}
