/** A JPEG APP1 segment whose only EXIF tag is Orientation = 6 (rotate 90° clockwise). */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe10022457869660000' +
    '4d4d002a00000008' +
    '0001' +
    '011200030000000100060000' +
    '00000000',
  'hex',
);
const START_OF_IMAGE_LENGTH = 2;

/** Returns a 4032×3024 JPEG that is red above blue once its EXIF orientation is applied. */
export async function createRotatedPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 4032, height: 3024 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'red';
    context.fillRect(0, 0, 2016, 3024);
    context.fillStyle = 'blue';
    context.fillRect(2016, 0, 2016, 3024);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_LENGTH),
    EXIF_ORIENTATION_6,
    jpeg.subarray(START_OF_IMAGE_LENGTH),
  ]);
}

/** Presses `button` and answers the file chooser that it opens with `buffer`. */
export async function pickPhoto(button, buffer) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

/** Returns the size of the JPEG at `url`, and whether two of its corners are red or blue. */
export async function describePhoto(page, url) {
  const body = await (await page.request.get(url)).body();
  return page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/jpeg;base64,${base64}`;
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    function getColor(x, y) {
      const [red, , blue] = context.getImageData(x, y, 1, 1).data;
      return red > blue ? 'red' : 'blue';
    }
    return {
      width,
      height,
      topRight: getColor(width - 1, 0),
      bottomLeft: getColor(0, height - 1),
    };
  }, body.toString('base64'));
}
