import {testBrowser} from '../testing/chromium';
import {expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, text} from './support/screen';

test.use({launchOptions: testBrowser('--use-fake-ui-for-media-stream=deny')});

test('a denied camera offers the gallery, and a dropped file is taken', async ({plant, visit}) => {
  const page = await visit(plant.requester, 'request');
  await button(page, 'Camera').click();
  await expect(button(page, 'Choose a photo instead')).toBeVisible();

  const bytes = [...(await pictureFile('red')).buffer];
  await page.evaluate(content => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([new Uint8Array(content)], 'image.jpg', {type: 'image/jpeg'}));
    document.dispatchEvent(new DragEvent('drop', {dataTransfer}));
  }, bytes);
  await expect(text(page, 'Photos (1 of 5)')).toBeVisible();
});
