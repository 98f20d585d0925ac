import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { api } from '../data/core/api';
import { paged } from '../data/core/cache';
import { setConnected } from '../testing/connection';
import { problem } from '../testing/fake-api';
import { renderScreen } from '../testing/render';
import { EmptyState } from './EmptyState';
import { ListScreen } from './ListScreen';
import { Row } from './Row';

function Visits() {
  const query = useInfiniteQuery({
    ...paged,
    queryKey: ['visits'],
    queryFn: ({ pageParam: cursor }) => api.listBookings({ query: { cursor } }),
    retryDelay: 0,
  });
  return (
    <ListScreen
      query={query}
      items={query.data?.pages.flatMap((page) => page.items)}
      keyOf={(visit) => visit.id}
      renderItem={(visit) => <Row title={visit.id} />}
      empty={<EmptyState title="No visits" />}
    />
  );
}

const open = (listBookings) => renderScreen(<Visits />, { as: 'owner', api: { listBookings } });
const pageOf = (id, nextCursor = null) => ({ items: [{ id }], nextCursor });
const unavailable = () => Promise.reject(problem(503, 'unavailable'));
const pull = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

test('a list grows by a page at a time', async () => {
  await open(({ query }) => (query.cursor ? pageOf('Tyres') : pageOf('Oil', 'next')));
  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));
  await screen.findByText('Tyres');
  expect(screen.getByText('Oil')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});

test('a failed refresh keeps the rows, dates them and offers a retry', async () => {
  const fake = await open(pageOf('Oil'));
  await screen.findByText('Oil');
  expect(screen.queryByText(/Last updated/)).toBeNull();

  fake.replies.listBookings = unavailable;
  await pull();
  await screen.findByText(/Could not refresh. Last updated/);
  expect(screen.getByText('Oil')).toBeOnTheScreen();

  fake.replies.listBookings = pageOf('Tyres');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('Tyres');
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('a list that never loaded says why, and is not shown as empty', async () => {
  const fake = await open(() => Promise.reject(problem(429, 'rate_limited')));
  await screen.findByText('Too many requests. Try again in a moment.');
  expect(screen.queryByText('No visits')).toBeNull();

  fake.replies.listBookings = { items: [], nextCursor: null };
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByText('No visits');
});

test('opened offline with nothing saved, a list loads once the connection is back', async () => {
  setConnected(false);
  await open(pageOf('Oil'));
  await screen.findByText(/not saved on this device yet/);
  setConnected(true);
  await screen.findByText('Oil');
});
