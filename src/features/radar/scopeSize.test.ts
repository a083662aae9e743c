import { computeScopeSize } from './scopeSize';

test('the scope fills the shorter side of an oblong area', () => {
  expect(computeScopeSize(358, 500)).toBe(358);
});

test('the scope shrinks in a square area to clear the corner buttons', () => {
  expect(computeScopeSize(288, 288)).toBe(260);
});
