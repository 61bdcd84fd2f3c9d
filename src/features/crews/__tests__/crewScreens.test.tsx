import { fireEvent, screen } from '@testing-library/react-native';

import { buildFeedWorkout } from '../../../../test/builders/feed';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { TEST_USER_ID } from '../../../../test/support/createTestStore';
import { advanceUntilSettled, pressButton, renderApp } from '../../../../test/support/renderApp';
import type { CrewDetail } from '../../../api/api.generated';

const OWNER = { userId: TEST_USER_ID, displayName: 'Alex' };
const MEMBER = { userId: 'maya', displayName: 'Maya' };
const IDLE_STATUS = { hasTrainedThisWeek: false, isTrainingNow: false };
const CREW: CrewDetail = {
  id: 'crew',
  name: 'Dawn Patrol',
  streakWeekCount: 0,
  members: [OWNER, MEMBER].map((lifter) => ({ ...lifter, ...IDLE_STATUS })),
  inviteCode: 'ABCD2345',
  ownerId: TEST_USER_ID,
  hiddenMemberIds: [],
  weeklyLeaderboard: [
    { ...MEMBER, rank: 1, heartCount: 3 },
    { ...OWNER, rank: 2, heartCount: 0 },
  ],
  allTimeLeaderboard: [],
};

async function openCrew(route: 'Crew' | 'CrewMembers', crew = CREW): Promise<FakeApi> {
  const api = new FakeApi({
    'GET /crews/crew': () => crew,
    'GET /crews/crew/workouts?offset=0': () => ({ items: [buildFeedWorkout()], nextOffset: 20 }),
    'GET /crews/crew/workouts?offset=20': () => ({
      items: [buildFeedWorkout({ id: 'older', name: 'Leg day' })],
      nextOffset: null,
    }),
    'DELETE /crews/crew': () => null,
  });
  await renderApp(route, { crewId: 'crew' }, { api });
  return api;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the owner', () => {
  it('renames the crew', async () => {
    const api = await openCrew('CrewMembers');

    await pressButton('Rename crew');
    fireEvent.changeText(screen.getByLabelText('Crew name'), 'Night Shift');
    await pressButton('Save');

    expect(api.mutations).toEqual([{ route: 'PATCH /crews/crew', body: { name: 'Night Shift' } }]);
  });

  it('replaces the invite code after confirmation', async () => {
    const api = await openCrew('CrewMembers');

    await pressButton('Replace invite code');
    await pressButton('Replace invite code');

    expect(api.mutations).toEqual([{ route: 'POST /crews/crew/invite-code' }]);
  });

  it('removes a member after confirmation', async () => {
    const api = await openCrew('CrewMembers');

    await pressButton('Actions for Maya');
    await pressButton('Remove from crew');
    await pressButton('Remove from crew');

    expect(api.mutations).toEqual([{ route: 'DELETE /crews/crew/members/maya' }]);
  });

  it('returns to the tabs after deleting the crew', async () => {
    await openCrew('CrewMembers');

    await pressButton('Delete crew');
    await pressButton('Delete crew');

    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });
});

test('a member has none of the owner’s actions', async () => {
  await openCrew('CrewMembers', { ...CREW, ownerId: 'maya' });

  expect(screen.getByText('Leave crew')).toBeOnTheScreen();
  expect(screen.queryByText(/Rename crew|Replace invite code|Delete crew/)).toBeNull();
});

test('the leaderboard ranks only members with hearts', async () => {
  await openCrew('Crew');

  const [firstRow, secondRow] = screen.getAllByTestId('leaderboard-row');
  expect(firstRow).toHaveTextContent(/^1/);
  expect(secondRow).toHaveTextContent(/^—/);
});

test('the end of the feed loads its second page', async () => {
  await openCrew('Crew');

  fireEvent(screen.getByText(/Pull day/), 'endReached');
  await advanceUntilSettled();

  expect(screen.getByText(/Leg day/)).toBeOnTheScreen();
});
