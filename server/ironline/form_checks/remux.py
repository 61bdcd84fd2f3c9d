"""Copies a video's frames into a new file, without encoding them again."""

from pathlib import Path

import av

from ironline.vision.video import InvalidVideoError, open_video

# FFmpeg's default tag for HEVC is hev1, which iOS does not play.
IOS_HEVC_TAG = "hvc1"
# Phones record these codecs, but MP4 cannot hold them.
MOV_CODEC_NAMES = {"prores", "h263"}


def copy_video_stream(source_path: Path, target_path: Path, *, is_matroska: bool) -> None:
    """Omit the audio, and the tags and tracks in which a phone records its GPS position."""
    with open_video(source_path) as (source, source_stream):
        codec_name = source_stream.cctx.name
        format_name = _select_format(codec_name, is_matroska=is_matroska)
        with av.open(str(target_path), "w", format=format_name) as target:
            try:
                target_stream = target.add_stream_from_template(source_stream, opaque=True)
            except ValueError as error:
                raise InvalidVideoError(f"{format_name} cannot hold codec {codec_name}") from error
            if (format_name, codec_name) == ("mp4", "hevc"):
                target_stream.cctx.codec_tag = IOS_HEVC_TAG
            for packet in source.demux(source_stream):
                # The demuxer ends with an empty packet, which only flushes a decoder.
                if packet.size:
                    packet.stream = target_stream
                    target.mux(packet)


def _select_format(codec_name: str, *, is_matroska: bool) -> str:
    if is_matroska:
        return "matroska"
    return "mov" if codec_name in MOV_CODEC_NAMES else "mp4"
