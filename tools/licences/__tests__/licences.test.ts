import listed from '@/assets/licences.json';

import {declaredLicences} from '../licences';

test('the credits list every library (npm run licences)', () => {
  expect(listed).toStrictEqual(declaredLicences());
});
