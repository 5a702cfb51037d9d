import {expect, test} from './support/test';

test('the safety notes show once, before the first HUD start', async ({
  page,
  phone,
}) => {
  await phone.open('/', {settings: {safetyNotesSeen: false}});
  await phone.tap('Demo drive');
  await expect(page.getByText('Polarized sunglasses')).toBeVisible();
  await page.waitForTimeout(400);
  await phone.expectAccessible();
  await phone.tap('I understand');
  await expect(page.getByText('Polarized sunglasses')).toBeHidden();

  await page.reload();
  await phone.tap('Demo drive');
  await expect(page.getByRole('button', {name: 'Free drive'})).toBeHidden();
  await expect(page.getByText('Polarized sunglasses')).toBeHidden();
});
