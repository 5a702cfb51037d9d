import {fireEvent, render, screen} from '@testing-library/react-native';
import {onIos, phone, phoneServices} from '@testing/phone/phoneServices';

import {settingsAtom} from '@/atoms/settings';

import {App} from '../../../../App';

const GOLF = {address: '00:11:22:33:44:55', name: 'Golf'};

const tap = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

function open(setUp = {}) {
  const services = phoneServices();
  Object.assign(phone, setUp);
  render(
    <App services={services} initialState={{routes: [{name: 'CarLaunch'}]}} />,
  );
  return () => services.store.get(settingsAtom);
}

if (onIos) {
  test('shows the automation’s steps while auto-start is on', async () => {
    const settings = open();
    await tap('Open Shortcuts');
    expect(phone.opened).toEqual(['shortcuts://']);
    expect(screen.getByText(/Search for “Start HUD”/)).toBeTruthy();
    fireEvent.press(screen.getByRole('switch'));
    expect(settings().autoStart).toBe(false);
    expect(screen.queryByText('Open Shortcuts')).toBeNull();
  });
} else {
  test('chooses and forgets the car, and says when it cannot notify', async () => {
    const settings = open({paired: [GOLF], refused: ['POST_NOTIFICATIONS']});
    await tap('Choose a paired device');
    await tap('Golf');
    expect(await screen.findByText(/Notifications are off/)).toBeTruthy();
    expect(settings().carDevice).toEqual(GOLF);
    await tap('Remove Golf');
    expect(settings().carDevice).toBeNull();
  });

  test.each([
    [{refused: ['BLUETOOTH_CONNECT']}, /Nearby devices/, 'settings'],
    [{}, /No paired devices/, 'android.settings.BLUETOOTH_SETTINGS'],
  ])('with %j it leads to the settings', async (setUp, message, opened) => {
    open(setUp);
    await tap('Choose a paired device');
    expect(await screen.findByText(message)).toBeTruthy();
    await tap('Open settings');
    expect(phone.opened).toEqual([opened]);
  });
}
