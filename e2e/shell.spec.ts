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

test('Home paints before the borders, dictionaries, GL and Bluetooth load', async ({
  page,
  phone,
}) => {
  const MARKS = {
    home: 'Demo drive',
    borders: 'Bir Tawil',
    pinyin: 'zh\\u014dng',
    gl: 'gl_FragColor',
    bluetooth: 'ATSP0',
  };
  await page.coverage.startJSCoverage();
  await phone.open('/');
  await expect(page.getByRole('button', {name: 'Free drive'})).toBeVisible();
  const {source, functions} = (await page.coverage.stopJSCoverage()).find(
    ({url}) => url.includes('/index-'),
  );

  // The bundle has a module a line, each a function that runs when the module loads.
  const hasLoaded = mark => {
    expect(source.includes(mark), mark).toBe(true);
    const start =
      source.lastIndexOf('\n__d(', source.indexOf(mark)) + '\n__d('.length;
    return functions.some(
      ({ranges: [{startOffset, count}]}) => startOffset === start && count > 0,
    );
  };
  expect(Object.keys(MARKS).filter(name => hasLoaded(MARKS[name]))).toEqual([
    'home',
  ]);
});
