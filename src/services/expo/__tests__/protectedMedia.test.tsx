import { act, render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useVideoPlayer, type VideoPlayer as NativePlayer } from 'expo-video';

import { ProtectedImage } from '../ProtectedImage';
import { VideoPlayer } from '../VideoPlayer';

jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const PROPS = { uri: 'https://api.test/media', token: 'secret', accessibilityLabel: 'Squat' };
const SOURCE = { uri: 'https://api.test/media', headers: { Authorization: 'Bearer secret' } };

function givenLoadingPlayer() {
  const player = {
    status: 'loading',
    currentTime: 0,
    play: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  jest.mocked(useVideoPlayer).mockReturnValue(player as unknown as NativePlayer);
  const emitStatus = (status: string) => act(() => player.addListener.mock.lastCall[1]({ status }));
  return { player, emitStatus };
}

test('an image is requested with the token and never cached on disk', () => {
  render(<ProtectedImage {...PROPS} />);

  expect(jest.mocked(Image).mock.lastCall?.[0]).toMatchObject({
    source: SOURCE,
    cachePolicy: 'memory',
  });
});

test('a video is requested with the token', () => {
  givenLoadingPlayer();

  render(<VideoPlayer {...PROPS} startSeconds={0} />);

  expect(jest.mocked(useVideoPlayer).mock.lastCall?.[0]).toEqual(SOURCE);
});

test('a video plays from startSeconds once it has loaded', () => {
  const { player, emitStatus } = givenLoadingPlayer();
  render(<VideoPlayer {...PROPS} startSeconds={4.5} />);

  emitStatus('readyToPlay');

  expect([player.currentTime, player.play.mock.calls.length]).toEqual([4.5, 1]);
});

test('a video that fails to load calls onError', () => {
  const onError = jest.fn();
  const { emitStatus } = givenLoadingPlayer();
  render(<VideoPlayer {...PROPS} startSeconds={0} onError={onError} />);

  emitStatus('error');

  expect(onError).toHaveBeenCalledTimes(1);
});
