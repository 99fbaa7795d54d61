import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError } from '@/domain/errors';
import { MAX_AVATAR_BYTES, MAX_AVATAR_SIZE_PX } from '@/domain/limits';
import type { PickedAvatar } from './Device';

const JPEG_QUALITIES = [0.85, 0.65, 0.4, 0.2];
const MAX_BASE64_LENGTH = Math.floor(MAX_AVATAR_BYTES / 3) * 4;

async function renderCenterSquare(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image is upright; the picker's size may precede EXIF rotation.
  const { width, height } = await context.renderAsync();
  const cropSizePx = Math.min(width, height);
  const outputSizePx = Math.min(cropSizePx, MAX_AVATAR_SIZE_PX);
  return context
    .crop({
      originX: Math.floor((width - cropSizePx) / 2),
      originY: Math.floor((height - cropSizePx) / 2),
      width: cropSizePx,
      height: cropSizePx,
    })
    .resize({ width: outputSizePx, height: outputSizePx })
    .renderAsync();
}

async function encodeJpeg(image: ImageRef): Promise<PickedAvatar> {
  for (const compress of JPEG_QUALITIES) {
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress,
      base64: true,
    });
    if (base64 && base64.length <= MAX_BASE64_LENGTH) return { uri, base64 };
  }
  throw new Error(`JPEG exceeds ${MAX_AVATAR_BYTES} bytes at every quality`);
}

/** The system picker runs out of process, so it needs no photo library permission. */
export async function pickAvatar(): Promise<PickedAvatar | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    const uri = assets?.[0]?.uri;
    return uri ? await encodeJpeg(await renderCenterSquare(uri)) : null;
  } catch (error) {
    throw new AppError(
      { reason: 'invalid-input', issue: 'avatar-invalid' },
      `Avatar conversion failed: ${String(error)}`,
    );
  }
}
