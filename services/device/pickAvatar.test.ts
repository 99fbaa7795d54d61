import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_AVATAR_BYTES } from '@/domain/limits';
import { pickAvatar } from './pickAvatar';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const AVATAR_INVALID = {
  details: { reason: 'invalid-input', issue: 'avatar-invalid' },
};

function createSaveResult(byteCount) {
  return {
    uri: 'file:///avatar.jpg',
    base64: Buffer.alloc(byteCount).toString('base64'),
  };
}

/** The picker always reports 4032 × 3024; `width` and `height` are the decoded size. */
function mockPhoto(width, height) {
  const saveAsync = jest.fn().mockResolvedValue(createSaveResult(1000));
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue({ width, height, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.jpg', width: 4032, height: 3024 }],
  });
  return { ...context, saveAsync };
}

test('resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickAvatar()).toBeNull();
});

test('crops the centre of the upright image when EXIF orientation 6 swaps the axes', async () => {
  const { crop } = mockPhoto(3024, 4032);
  await pickAvatar();
  expect(crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 504,
    width: 3024,
    height: 3024,
  });
});

test.each([
  [4032, 3024, 512],
  [301, 200, 200],
])('resizes %i × %i to a square of %i px', async (width, height, expected) => {
  const { resize } = mockPhoto(width, height);
  await pickAvatar();
  expect(resize).toHaveBeenCalledWith({ width: expected, height: expected });
});

test('lowers the quality until the JPEG is within the byte limit', async () => {
  const { saveAsync } = mockPhoto(512, 512);
  saveAsync.mockResolvedValueOnce(createSaveResult(MAX_AVATAR_BYTES + 1));

  expect(await pickAvatar()).toEqual(createSaveResult(1000));
  const [[firstOptions], [secondOptions]] = saveAsync.mock.calls;
  expect(secondOptions.compress).toBeLessThan(firstOptions.compress);
});

test('rejects with avatar-invalid when no quality is within the byte limit', async () => {
  mockPhoto(512, 512).saveAsync.mockResolvedValue(
    createSaveResult(MAX_AVATAR_BYTES + 1),
  );
  await expect(pickAvatar()).rejects.toMatchObject(AVATAR_INVALID);
});

test('rejects with avatar-invalid when the file cannot be decoded', async () => {
  mockPhoto(0, 0).renderAsync.mockRejectedValue(new Error('decode failure'));
  await expect(pickAvatar()).rejects.toMatchObject(AVATAR_INVALID);
});
