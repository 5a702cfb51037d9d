import {SMALL} from './support/Phone';
import {expect, test} from './support/test';

test('auto-start is switched on the car page, and stays so', async ({
  page,
  phone,
}) => {
  await page.setViewportSize(SMALL);
  await phone.open('/car-launch');
  await expect(page.getByText('A browser is not told')).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('switch').click();
  await page.reload();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a link is followed once, and not again on reload', async ({
  page,
  phone,
}) => {
  await phone.open('/demo');
  await expect(page.getByTestId('hud-speed')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Demo drive')).toBeVisible();
  await expect(page.getByTestId('hud-speed')).toHaveCount(0);
});
