import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/render';
import * as rows from '../../widgets/WorkRow';

test('a record in miles never draws a row in kilometres', async () => {
  const drawn = jest.spyOn(rows, 'WorkRow');
  const motorcycle = {
    model: 'Scout',
    plate: 'NY12345',
    colour: 'Red',
    year: 2021,
    mileageKm: 20_000,
    distanceUnit: 'mi',
  };
  const items = [{ source: 'rider', date: '2025-09-08', description: 'Chain', mileageKm: 16_095 }];
  await renderApp('/records/token', { api: { getSharedRecord: { motorcycle, items } } });

  await screen.findByText(/10,001 mi/);
  expect(new Set(drawn.mock.calls.map(([{ unit }]) => unit))).toEqual(new Set(['mi']));
});
