import { assignColumn, canAssignColumn, describeColumns } from './columnRoles';

const COLUMNS = { lon: 0, lat: 1, name: 2 };

test('a role that loses its column takes the one that was given up', () => {
  expect(assignColumn(COLUMNS, 'lat', 0)).toEqual({ lon: 1, lat: 0, name: 2 });
});

test('a role without a column cannot take that of a coordinate', () => {
  expect([0, 1, 2].map((index) => canAssignColumn(COLUMNS, 'note', index))).toEqual([
    false,
    false,
    true,
  ]);
});

test('the columns are described in the order of the file', () => {
  expect(describeColumns({ lon: 3, lat: 2, name: 0 })).toBe('name, lat, lon');
});
