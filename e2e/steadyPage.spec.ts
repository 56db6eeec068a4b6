import {expect, test} from './support/fixtures';
import {button} from './support/screen';

test('a toast that comes and goes moves nothing on a scrolled page', async ({plant, visit}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  const addPart = button(page, 'Add part');
  const toasts = page.getByRole('status');
  await expect(page.getByRole('heading', {name: 'Timeline'})).toBeVisible();
  await addPart.evaluate(element => {
    element.scrollIntoView({block: 'center'});
    return new Promise(resolve => addEventListener('scroll', resolve, {capture: true}));
  });
  const {y} = await addPart.boundingBox();

  await plant.orderIn('assigned');
  await expect(button(toasts, 'View')).toBeVisible();
  expect(Math.abs((await addPart.boundingBox()).y - y)).toBeLessThan(2);

  await button(toasts, 'Dismiss message').click();
  await expect(button(toasts, 'View')).toBeHidden();
  expect(Math.abs((await addPart.boundingBox()).y - y)).toBeLessThan(2);
});
