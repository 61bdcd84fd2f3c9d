"""Write the videos and photos that the browser tests and the screenshots upload."""

import argparse
from pathlib import Path

from PIL import Image

from dev.synthetic_lifter.drawing import WALL, draw_standing_photo
from dev.synthetic_lifter.motion import SHALLOW_SQUAT_BOTTOM, SQUAT_BOTTOM
from dev.synthetic_lifter.video import Encoding, draw_squat_frames, write_video
from ironline.vision.video import VideoFrame

SQUAT_BOTTOMS = {
    "clean_squats": [SQUAT_BOTTOM] * 2,
    "shallow_squats": [SQUAT_BOTTOM, SHALLOW_SQUAT_BOTTOM, SHALLOW_SQUAT_BOTTOM],
}
WAIST_METERS = {"photo_before": 0.34, "photo_middle": 0.33, "photo_after": 0.3}
# Playwright's Chromium has no H.264 decoder.
BROWSER_ENCODING = Encoding(codec="libvpx")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", choices=[*SQUAT_BOTTOMS, *WAIST_METERS, "empty_room"])
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()

    if arguments.name in WAIST_METERS:
        draw_standing_photo(WAIST_METERS[arguments.name]).save(arguments.output_path)
        return
    if arguments.name in SQUAT_BOTTOMS:
        frames = draw_squat_frames(SQUAT_BOTTOMS[arguments.name])
    else:
        frames = [VideoFrame(index / 10, Image.new("RGB", (480, 640), WALL)) for index in range(20)]
    write_video(arguments.output_path, frames, BROWSER_ENCODING)


if __name__ == "__main__":
    main()
