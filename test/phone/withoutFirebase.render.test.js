import { defineAppTests } from './support/defineAppTests';

const { app } = defineAppTests({
  extra: { appVersion: '1.0.0' },
  unreachableScreenNames: ['FlaggedReports'],
});

test('a build with no Firebase settings has no auth or cloud driver', () => {
  expect(app.runtime.drivers).toMatchObject({ auth: null, cloud: null });
});
