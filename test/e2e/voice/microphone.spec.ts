import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { backdateFocus, expect } from '../support/fixtures';
import { test } from './fixtures';
import { enterInOrder, expectFullMesh, startCall } from './voiceClient';

async function startFocus({ page, clickButton }) {
  await clickButton('Start focus');
  // The setup sheet's button has the same name and is rendered later.
  await expect(page.getByText('Until stopped')).toBeVisible();
  await page.getByRole('button', { name: 'Start focus' }).last().click();
}

test('a muted person sends no audio packet until they unmute', async ({
  openClients,
}) => {
  const [aya, ben] = await openClients(2);
  await startCall([aya, ben]);

  await aya.clickButton('Mute');
  await ben.expectToHear([]);
  const packetCount = await aya.getSentRtpPacketCount();
  await aya.expectToHear([ben]);
  expect(await aya.getSentRtpPacketCount()).toBe(packetCount);

  await aya.clickButton('Unmute');
  await ben.expectToHear([aya]);
});

test('a person who is audible is shown as speaking on both clients', async ({
  openClients,
}) => {
  const [aya, ben] = await openClients(2);

  await enterInOrder([aya, ben]);

  await expect(aya.page.getByLabel('You, Speaking')).toBeVisible();
  await expect(ben.page.getByLabel('Aya, Speaking')).toBeVisible();
});

test('the call is silent during work and audible again at the break', async ({
  openClients,
}) => {
  const [aya, ben] = await openClients(2);
  await startCall([aya, ben]);

  await startFocus(aya);
  await Promise.all([aya.expectToHear([]), ben.expectToHear([])]);

  await backdateFocus(
    aya.spaceId,
    DEFAULT_FOCUS_SETTINGS.workMin * MINUTE_MS - 12 * SECOND_MS,
  );
  await expectFullMesh([aya, ben]);
  expect(
    await aya.page.evaluate(() => window.engawaDevice.playedChimes),
  ).toContain('break');
});

test('someone who enters during work never sends an audio packet', async ({
  openClients,
}) => {
  const [aya, ben] = await openClients(2);
  await enterInOrder([aya]);
  await startFocus(aya);
  await aya.clickButton('Unmute');

  await enterInOrder([ben]);

  await ben.expectToHear([aya]);
  expect(await ben.getSentRtpPacketCount()).toBe(0);
});

test('a listener hears without capturing, and is heard after a late grant', async ({
  openClients,
}) => {
  const [aya, ben] = await openClients(2, [{}, { microphone: 'denied' }]);
  await enterInOrder([aya, ben]);
  await ben.expectToHear([aya]);
  expect(await ben.getCaptureStates()).toEqual([]);

  await ben.page.context().grantPermissions(['microphone']);
  await ben.page.evaluate(() => {
    window.engawaDevice.setForeground(false);
    window.engawaDevice.permissions.microphone = 'granted';
    window.engawaDevice.setForeground(true);
  });
  await ben.clickButton('Unmute');

  await aya.expectToHear([ben]);
});

test('leaving releases the microphone and ends the audio', async ({
  openClients,
}) => {
  const [aya, ben] = await openClients(2);
  await startCall([aya, ben]);

  await ben.clickButton('Leave');

  await expect.poll(ben.getCaptureStates).toEqual(['ended']);
  await Promise.all([aya.expectToHear([]), ben.expectToHear([])]);
});
