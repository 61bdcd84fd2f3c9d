"""What the server keeps of an uploaded video."""

from io import BytesIO

import av
import pytest
from PIL import Image

from dev.synthetic_lifter.video import Encoding, write_video
from ironline.vision.video import VideoFrame
from tests.media.uploads import build_blank_video, list_media_files, upload_video

GPS_POSITION = "+38.7223-009.1393/"


def build_video_with_position():
    buffer = BytesIO()
    with (
        av.open(BytesIO(build_blank_video())) as source,
        av.open(buffer, "w", format="mov") as target,
    ):
        target.metadata["location"] = GPS_POSITION
        stream = target.add_stream_from_template(source.streams.video[0])
        for packet in source.demux():
            if packet.size:
                packet.stream = stream
                target.mux(packet)
    assert GPS_POSITION.encode() in buffer.getvalue()
    return buffer.getvalue()


def build_encoded_video(path, encoding):
    image = Image.new("RGB", (64, 48), "gray")
    write_video(path, [VideoFrame(index / 4, image) for index in range(4)], encoding)
    return path.read_bytes()


def open_stored_video(client, content):
    video_url = upload_video(client, content).raise_for_status().json()["videoUrl"]
    return av.open(BytesIO(client.get(video_url).content))


def test_gps_position_is_removed(client):
    with open_stored_video(client, build_video_with_position()) as video:
        assert [name for name in video.metadata if "location" in name] == []


def test_original_upload_is_deleted(client, settings):
    upload_video(client)

    assert list_media_files(settings) == ["thumbnail.jpg", "video.mp4"]


def test_rotation_is_kept(client, tmp_path):
    content = build_encoded_video(tmp_path / "set.mp4", Encoding(rotation_degrees=90))

    with open_stored_video(client, content) as video:
        assert next(video.decode(video=0)).rotation == 90


def test_hevc_gets_the_tag_that_ios_plays(client, tmp_path):
    content = build_encoded_video(tmp_path / "set.mov", Encoding(codec="libx265"))

    with open_stored_video(client, content) as video:
        assert video.streams.video[0].cctx.codec_tag == "hvc1"


@pytest.mark.parametrize(("file_name", "codec"), [("set.mp4", "libx264"), ("set.webm", "libvpx")])
def test_every_frame_is_kept(client, tmp_path, file_name, codec):
    content = build_encoded_video(tmp_path / file_name, Encoding(codec=codec))

    with open_stored_video(client, content) as video:
        assert [frame.time for frame in video.decode(video=0)] == [0, 0.25, 0.5, 0.75]
