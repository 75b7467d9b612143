import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import { CloudError } from '../../common/cloudError';
import { crashReportSchema } from '../../common/crashReportSchema';
import { createDevicePair } from '../../test/support/syncFixtures';
import { crashReportJobs, createCrashReporter } from './createCrashReporter';
import { describeError } from './describeError';

describe('describeError', () => {
  test('keeps a Hermes frame’s position in the bundle, and drops its directory', () => {
    const error = new TypeError('No hill near 54.527, -3.016');
    error.stack = `TypeError: ${error.message}
    at findHill (address at /var/containers/0B7E/Fellmark.app/main.jsbundle:1:48213)
    at map (native)`;
    expect(describeError(error)).toEqual({
      name: 'TypeError',
      code: null,
      message: 'No …, …',
      stack: ['at findHill (main.jsbundle:1:48213)'],
    });
  });

  test('does not take a line of the message for a frame', () => {
    fc.assert(
      fc.property(fc.string(), fc.string(), (prefix, suffix) => {
        const error = new Error(`${prefix}\n    at private question (54.527:3:016)\n${suffix}`);
        expect(JSON.stringify(describeError(error))).not.toMatch(/private|54\.527/);
      }),
    );
  });

  test('includes nothing of a thrown value that is not an Error', () => {
    expect(describeError({ lat: 54.527 })).toEqual({
      name: 'NonError',
      code: null,
      message: '',
      stack: [],
    });
  });
});

describe('the crash reporter', () => {
  let device;
  let sentReports;

  const createReporter = () =>
    createCrashReporter({
      ...device,
      random: { createUuid: randomUUID },
      appVersion: '1.0.0',
      platform: 'ios 26',
    });

  beforeEach(async () => {
    jest.useFakeTimers();
    const { server, first } = await createDevicePair({ uid: null, jobKinds: [crashReportJobs] });
    device = first;
    sentReports = [];
    server.call = (name, report) => sentReports.push(report);
  });

  test('keeps a report through an outage and a restart, with no sign-in', async () => {
    await createReporter()(new RangeError('index=9'), { isFatal: true });
    await device.syncThrough(() => Promise.reject(new CloudError('offline')));
    await device.restart();
    await device.sync.syncNow();
    expect(sentReports).toMatchObject([{ name: 'RangeError', isFatal: true }]);
  });

  test('cuts a huge stack to the size that the server accepts', async () => {
    const error = new Error('overflow');
    error.stack = `Error: overflow${`\n    at ${'f'.repeat(400)} (index.js:1:1)`.repeat(5000)}`;
    await createReporter()(error);
    await device.sync.syncNow();
    expect(v.parse(crashReportSchema, sentReports[0]).stack).toHaveLength(30);
  });

  test('reports a repeated fault once', async () => {
    const reportCrash = createReporter();
    const error = new Error('repeated');
    await Promise.all([reportCrash(error), reportCrash(error)]);
    await device.sync.syncNow();
    expect(sentReports).toHaveLength(1);
  });

  test('stops at ten reports a day in a crash loop', async () => {
    for (let launchIndex = 0; launchIndex < 12; launchIndex += 1) {
      await createReporter()(new Error('at start-up'));
      await device.restart();
    }
    await device.sync.syncNow();
    expect(sentReports).toHaveLength(10);
  });

  test('sends at once if the report cannot be stored', async () => {
    device.files.setFreeBytes(0);
    await createReporter()(new Error('storage'));
    expect(sentReports).toHaveLength(1);
  });
});
