import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFeedWorkout } from '../../../../test/builders/feed';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createTestStore } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { HeartButton } from '../components/HeartButton';

const WORKOUT = buildFeedWorkout({ heartCount: 2 });

async function pressHeart(fetch: () => Promise<Response>) {
  const services = createFakeServices({ fetch });
  const playImpact = jest.spyOn(services.haptics, 'playImpact');
  renderWithProviders(<HeartButton workout={WORKOUT} />, {
    services,
    store: createTestStore({ services }),
  });
  fireEvent.press(screen.getByRole('button'));
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { playImpact };
}

function respondWithError(status: number, code: string): () => Promise<Response> {
  return async () => new Response(JSON.stringify({ code, params: {} }), { status });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the heart shows and vibrates before the server answers', async () => {
  const { playImpact } = await pressHeart(() => new Promise(() => {}));

  expect(screen.getByLabelText('You gave a heart. 3 hearts')).toBeOnTheScreen();
  expect(playImpact).toHaveBeenCalledTimes(1);
});

test('a 409 for a duplicate counts as success', async () => {
  await pressHeart(respondWithError(409, 'duplicate_heart'));

  expect(screen.getByLabelText('You gave a heart. 3 hearts')).toBeOnTheScreen();
  expect(screen.queryByText('That didn’t work. Please try again.')).toBeNull();
});

test('a refused heart is taken back with the reason', async () => {
  await pressHeart(respondWithError(404, 'not_found'));

  expect(screen.getByLabelText('Give a heart. 2 hearts')).toBeOnTheScreen();
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

test('a refetched workout that includes the heart does not count it twice', async () => {
  await pressHeart(() => new Promise(() => {}));

  screen.rerender(<HeartButton workout={{ ...WORKOUT, heartCount: 3, hasOwnHeart: true }} />);

  expect(screen.getByLabelText('You gave a heart. 3 hearts')).toBeOnTheScreen();
});
