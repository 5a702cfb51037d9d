import {render, screen} from '@testing-library/react-native';
import {testDevice} from '@testing/testDevice';

import {createServices} from '@/services/createServices';
import {memoryStorage} from '@/services/storage/memoryStorage';

import {App} from '../../App';

test('opens on Home', async () => {
  render(
    <App
      services={createServices({
        storage: memoryStorage(),
        device: testDevice(),
      })}
    />,
  );
  expect(await screen.findByText('Demo drive')).toBeTruthy();
});
