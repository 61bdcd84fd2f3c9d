from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.media.uploads import build_blank_video, encode_image, list_media_files, upload_photo

NOISE = Image.effect_noise((200, 200), 60)


def download_image(client, upload_response):
    return Image.open(BytesIO(client.get(upload_response.json()["imageUrl"]).content))


def test_location_data_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 43.0, 0.0)}

    response = upload_photo(client, encode_image(NOISE, exif=exif, comment="Lisbon"))

    assert {"exif", "comment", "xmp"}.isdisjoint(download_image(client, response).info)


def test_exif_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_photo(client, encode_image(Image.new("RGB", (40, 30)), exif=exif))

    assert download_image(client, response).size == (30, 40)


def test_large_png_is_stored_as_a_smaller_jpeg(client):
    response = upload_photo(client, encode_image(Image.new("RGBA", (4096, 1024)), "PNG"))

    image = download_image(client, response)
    assert (image.format, image.size) == ("JPEG", (2048, 512))


@pytest.mark.parametrize(
    ("build_content", "expected_code", "expected_params"),
    [
        (lambda: b"", "invalid_photo", {}),
        (lambda: encode_image(NOISE)[:2000], "invalid_photo", {}),
        (lambda: encode_image(NOISE, "GIF"), "invalid_photo", {}),
        (build_blank_video, "invalid_photo", {}),
        (lambda: bytes(15_000_001), "file_too_large", {"maxMegabytes": 15}),
        (lambda: bytes(16_000_000), "file_too_large", {"maxMegabytes": 15}),
        (
            lambda: encode_image(Image.new("1", (8000, 7000)), "PNG"),
            "too_many_pixels",
            {"maxMegapixels": 50},
        ),
    ],
    ids=["empty", "truncated", "gif", "video", "one byte over", "far over", "56 megapixels"],
)
def test_bad_file_is_refused_and_not_kept(
    client, settings, build_content, expected_code, expected_params
):
    error = upload_photo(client, build_content()).json()

    assert (error["code"], error["params"]) == (expected_code, expected_params)
    assert list_media_files(settings) == []


def test_malformed_field_is_named(client):
    assert upload_photo(client, weeklyRateKg="nan").json()["params"] == {"field": "weeklyRateKg"}
