import { loadRegions } from './region';

test('every bundled region has its south edge below its north edge', async () => {
  const regions = await loadRegions();

  expect(regions.length).toBeGreaterThan(4000);
  expect(regions.filter(({ s, n }) => s >= n)).toEqual([]);
});
