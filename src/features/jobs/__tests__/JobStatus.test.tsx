import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createTestStore } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import type { JobState } from '../../../api/api.generated';
import { JobStatus, useJob } from '..';

const TIMEOUT_MS = 120_000;

/** Answers the job routes as the server does. */
class FakeJobApi {
  pollCount = 0;
  isDone = false;
  isReachable = true;
  private queuedAtMs = Date.now();

  fetch = async (input: RequestInfo | URL): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    if ((input as Request).method === 'POST') this.queuedAtMs = Date.now();
    else this.pollCount++;
    return new Response(JSON.stringify(this.describeJob()));
  };

  private describeJob(): JobState {
    const finishedJob = { id: 'job', errorCode: null, remainingSeconds: 0 };
    const remainingSeconds = (this.queuedAtMs + TIMEOUT_MS - Date.now()) / 1000;
    if (this.isDone) return { ...finishedJob, status: 'done' };
    if (remainingSeconds <= 0)
      return { ...finishedJob, status: 'failed', errorCode: 'job_timeout' };
    return { ...finishedJob, status: 'pending', remainingSeconds };
  }
}

function PolledJob({ onDone }: { onDone: () => void }) {
  return <JobStatus job={useJob('job', onDone)} pendingLabel="Working" />;
}

async function advanceSeconds(seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function renderJob() {
  const api = new FakeJobApi();
  const onDone = jest.fn();
  const services = createFakeServices({ fetch: api.fetch });
  renderWithProviders(<PolledJob onDone={onDone} />, {
    services,
    store: createTestStore({ services }),
  });
  await advanceSeconds(1);
  return { api, onDone };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a job', () => {
  it('is polled every 5 seconds while it is pending', async () => {
    const { api } = await renderJob();

    await advanceSeconds(15);

    expect(api.pollCount).toBe(4);
  });

  it('is no longer polled once it is done', async () => {
    const { api } = await renderJob();
    api.isDone = true;

    await advanceSeconds(30);

    expect(api.pollCount).toBe(2);
  });

  it('calls onDone once', async () => {
    const { api, onDone } = await renderJob();
    api.isDone = true;

    await advanceSeconds(15);

    expect(onDone).toHaveBeenCalledTimes(1);
  });

  it('shows as pending just under 2 minutes', async () => {
    await renderJob();

    await advanceSeconds(118);

    expect(screen.getByText('Working')).toBeOnTheScreen();
  });

  it('shows as failed after 2 minutes', async () => {
    await renderJob();

    await advanceSeconds(120);

    expect(screen.getByText('It took longer than 2 minutes.')).toBeOnTheScreen();
  });

  it('is polled to its result after Retry', async () => {
    const { api, onDone } = await renderJob();
    await advanceSeconds(120);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceSeconds(1);
    api.isDone = true;
    await advanceSeconds(6);

    expect(onDone).toHaveBeenCalled();
  });

  it('shows as failed after 2 minutes without an answer from the server', async () => {
    const { api } = await renderJob();
    api.isReachable = false;

    await advanceSeconds(120);

    expect(screen.getByText('It took longer than 2 minutes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('delivers a result that arrives after the app’s own timeout', async () => {
    const { api, onDone } = await renderJob();
    api.isReachable = false;
    await advanceSeconds(120);

    api.isReachable = true;
    api.isDone = true;
    await advanceSeconds(6);

    expect(onDone).toHaveBeenCalledTimes(1);
  });

  it('shows "Needs connection" while the server is unreachable', async () => {
    const { api } = await renderJob();
    api.isReachable = false;

    await advanceSeconds(6);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});
