import { MINUTE_MS } from '../../../common/format/dates';
import { offsetPoint } from '../../../common/geo/distance';
import { getAllHills } from '../../../hills/services/hillTable';
import { buildEmergencyMessage, getEmergencyContact } from './emergencyContact';
import { buildPositionReport } from './positionReport';

const BEN_NEVIS = { lat: 56.796849, lon: -5.003525, accuracyM: 4.2 };
const SLIEVE_DONARD = { lat: 54.180221, lon: -5.920898 };
const MONT_BLANC = { lat: 45.8326, lon: 6.8652 };

const buildMessageAt = (position, fixAgeMs = 0) =>
  buildEmergencyMessage(buildPositionReport(position), fixAgeMs);

test('the message gives the service, reference, coordinates, accuracy and hill', () => {
  expect(buildMessageAt(BEN_NEVIS)).toBe(
    'Police, mountain rescue needed. Grid ref NN 166 712 (56.79685, -5.00352), within 5 m. At the top of Ben Nevis, Highland.',
  );
});

test('the direction is from the hill to the walker', () => {
  expect(buildMessageAt(offsetPoint(BEN_NEVIS, { northM: -200 }))).toContain(
    '200 m S of Ben Nevis',
  );
});

test('Northern Ireland uses the Irish Grid, and says so', () => {
  expect(buildMessageAt(SLIEVE_DONARD)).toContain('Irish Grid J 357 276');
});

test('abroad, the message has coordinates only', () => {
  expect(buildMessageAt(MONT_BLANC)).toBe('Police, mountain rescue needed. 45.83260, 6.86520.');
});

test('an old position is marked with its age', () => {
  expect(buildMessageAt(BEN_NEVIS, 12 * MINUTE_MS)).toContain('Position from 12 min ago.');
});

test('the message says when there is no position', () => {
  expect(buildEmergencyMessage(null, null)).toContain('No GPS position.');
});

test('no hill name or county takes the message out of plain characters', () => {
  const messages = getAllHills().map(({ name, counties }) =>
    buildEmergencyMessage({ coordinates: '0, 0', nearestHill: name, county: counties.join() }, 0),
  );
  expect(messages.filter((message) => /[^ -~]/.test(message))).toEqual([]);
});

test.each([
  ['Britain', BEN_NEVIS, '999'],
  ['Ireland', SLIEVE_DONARD, '112'],
  ['France', MONT_BLANC, '112'],
  ['an unknown position', null, '999'],
])('the number to call from %s', (name, position, expectedNumber) => {
  const report = position && buildPositionReport(position);
  expect(getEmergencyContact(report).callNumber).toBe(expectedNumber);
});
