import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {pass, phone, phoneServices} from '@testing/phone/phoneServices';

import {memoryFiles} from '@/services/files/memoryFiles';

import {App} from '../../App';

jest.mock('expo-gl', () => ({GLView: () => null}));

const passSeconds = async seconds => {
  for (let second = 0; second < seconds; second++) {
    await act(() => pass(1000));
  }
};

async function tap(name) {
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
  await passSeconds(1);
}

const reading = id =>
  screen
    .queryByTestId(`hud-${id}`)
    ?.props['aria-label']?.replaceAll('\u00a0', ' ');

test('the whole app drives the demo from a fresh install to arrival', async () => {
  const services = phoneServices({files: memoryFiles()});
  phone.location = 'unasked';
  render(<App services={services} />);
  await passSeconds(1);
  await tap('Demo drive');
  await tap('I understand');
  await passSeconds(16);

  expect(reading('speed')).toBe('Speed 48 km/h');
  expect(reading('limit')).toBe('Speed limit 50 km/h');
  expect(reading('turn')).toBe('Turn right');
  expect(reading('lanes')).toBe('Lanes: ○ ○ ○ ●');
  expect(phone).toMatchObject({awake: true, locating: false, prompts: []});

  await passSeconds(130);
  expect(reading('status')).toBe('You have arrived');
  expect(phone.spoken.map(({text}) => text)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/third exit/),
      'You have arrived',
    ]),
  );

  await tap('Done');
  expect(screen.getByRole('button', {name: 'Free drive'})).toBeTruthy();
  expect(phone).toMatchObject({awake: false, ducking: false});
});
