import {expect, test, WITH_CAMERA_DENIED} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, text} from './support/screen';

test.use(WITH_CAMERA_DENIED);

test('a denied camera offers the gallery, and a dropped file is taken', async ({plant, visit}) => {
  const page = await visit(plant.requester, 'request');
  await button(page, 'Camera').click();
  await expect(button(page, 'Choose a photo instead')).toBeVisible();

  const bytes = [...(await pictureFile('red', 64, 48)).buffer];
  await page.evaluate(content => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([new Uint8Array(content)], 'image.jpg', {type: 'image/jpeg'}));
    document.dispatchEvent(new DragEvent('drop', {dataTransfer}));
  }, bytes);
  await expect(text(page, 'Photos (1 of 5)')).toBeVisible();
});
