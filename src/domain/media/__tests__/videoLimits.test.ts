import { findVideoRefusal } from '../videoLimits';

test('a video of 61 seconds and 250 MB is accepted', () => {
  expect(findVideoRefusal({ durationSeconds: 61, byteCount: 250_000_000 })).toBeNull();
});

test('a video of unknown length and size is left to the server', () => {
  expect(findVideoRefusal({ durationSeconds: null, byteCount: null })).toBeNull();
});

test('a longer video is refused with the limit', () => {
  expect(findVideoRefusal({ durationSeconds: 61.5, byteCount: 1 })).toEqual({
    code: 'video_too_long',
    params: { maxSeconds: 60 },
  });
});

test('a larger video is refused with the limit', () => {
  expect(findVideoRefusal({ durationSeconds: 10, byteCount: 250_000_001 })).toEqual({
    code: 'file_too_large',
    params: { maxMegabytes: 250 },
  });
});
