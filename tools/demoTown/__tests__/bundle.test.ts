import bundled from '@/assets/demoTown.json';

import {bundleTown} from '../bundle';

test.each(['kmh', 'mph'])(
  'the bundled %s town is the generated one (npm run demo-town)',
  unit => {
    expect(
      JSON.stringify(bundled[unit]) === JSON.stringify(bundleTown(unit)),
    ).toBe(true);
  },
);
