export const testDevice = (overrides = {}) => ({
  languageTags: ['en-IE'],
  regionCode: 'IE',
  uses24HourClock: true,
  model: 'Test phone',
  appVersion: '1.0.0',
  ...overrides,
});
