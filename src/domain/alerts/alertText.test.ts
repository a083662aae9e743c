import { UNCATEGORISED } from '../model/category';
import { formatAlertNotification, formatSpokenAlert } from './alertText';

const category = { id: 'cameras', name: 'Speed camera' };

test.each([
  [388, 'metric', '400 metres'],
  [12, 'metric', '50 metres'],
  [990, 'metric', '1 kilometre'],
  [1540, 'metric', '1.5 kilometres'],
  [150, 'imperial', '500 feet'],
  [500, 'imperial', '0.3 miles'],
  [1600, 'imperial', '1 mile'],
] as const)('%d m is spoken in %s units as %s', (distanceM, units, expected) => {
  const text = formatSpokenAlert({ point: { name: 'NL-1234' }, category, distanceM }, units);
  expect(text).toBe(`Speed camera in ${expected}.`);
});

test('the spoken limit is in the units of the user', () => {
  const point = { name: 'M25', speedLimitKmh: 112.65 };
  expect(formatSpokenAlert({ point, category, distanceM: 150 }, 'imperial')).toMatch(/Limit 70\.$/);
});

test('an uncategorised point is spoken by its name', () => {
  const subject = { point: { name: 'Low bridge' }, category: UNCATEGORISED, distanceM: 300 };
  expect(formatSpokenAlert(subject, 'metric')).toBe('Low bridge in 300 metres.');
});

test('the notification of an unnamed point is titled with its category', () => {
  expect(
    formatAlertNotification({ point: { name: '' }, category, distanceM: 283 }, 'metric'),
  ).toEqual({
    title: 'Speed camera',
    body: 'In 280 m',
  });
});
