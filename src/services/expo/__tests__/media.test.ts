import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { media } from '../media';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_FILE = new File(Paths.cache, 'picked');
const ASSET = { uri: PICKED_FILE.uri, width: 0, height: 0 };

/** Makes the library return a photo of this size. Returns the manipulator's `resize`. */
function givenLibraryPhoto(width: number, height: number): jest.Mock {
  const saveAsync = async ({ format }: { format: string }) => ({
    uri: `file:///saved.${format}`,
    width,
    height,
  });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
  return context.resize;
}

test.each([
  [3000, 4000, [[{ height: 1600 }]]],
  [4000, 3000, [[{ width: 1600 }]]],
  [800, 600, []],
])('a photo of %d × %d is resized with %j', async (width, height, expectedCalls) => {
  const resize = givenLibraryPhoto(width, height);

  await media.pickPhoto('library', 1600);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('a photo is always saved as JPEG', async () => {
  givenLibraryPhoto(800, 600);

  expect(await media.pickPhoto('library', 1600)).toMatchObject({
    uri: 'file:///saved.jpeg',
    mimeType: 'image/jpeg',
  });
});

test("the picker's full-size copy of a photo is deleted", async () => {
  PICKED_FILE.write('pixels');
  givenLibraryPhoto(800, 600);

  await media.pickPhoto('library', 1600);

  expect(PICKED_FILE.exists).toBe(false);
});

test('a cancelled camera resolves to null', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await media.pickPhoto('camera', 1600)).toBeNull();
});

test('a recording is limited to the maximum duration', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

  await media.pickVideo('camera', 60);

  expect(jest.mocked(launchCameraAsync).mock.lastCall?.[0]).toMatchObject({
    mediaTypes: 'videos',
    videoMaxDuration: 60,
  });
});

test("a video's duration is in seconds", async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...ASSET, duration: 12_500 }] });

  expect((await media.pickVideo('library', 60))?.durationSeconds).toBe(12.5);
});
