"""Validates an uploaded photo and re-encodes it without metadata."""

from pathlib import Path

from PIL import Image, ImageOps

from ironline.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
IMAGE_FILE_NAME = "image.jpg"
THUMBNAIL_FILE_NAME = "thumbnail.jpg"
MAX_SIDE_BY_FILE_NAME = {IMAGE_FILE_NAME: 2048, THUMBNAIL_FILE_NAME: 512}
JPEG_QUALITY = 86


class InvalidPhotoError(ApiError):
    status_code = 422
    code = "invalid_photo"


class TooManyPixelsError(ApiError):
    status_code = 422
    code = "too_many_pixels"

    def __init__(self) -> None:
        message = f"file must have at most {MAX_MEGAPIXELS} megapixels"
        super().__init__(message, maxMegapixels=MAX_MEGAPIXELS)


def decode_photo(path: Path) -> Image.Image:
    """Return the upright RGB pixels. The size is checked before anything is decoded."""
    try:
        with Image.open(path, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise TooManyPixelsError
            return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow reports a broken PNG chunk or EXIF block as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError(f"file must be an intact image in {ACCEPTED_FORMATS}") from error


def reencode_photo(upload_path: Path) -> None:
    """Replace `upload_path` with the image and the thumbnail, in the same directory."""
    image = decode_photo(upload_path)
    # `info` holds EXIF with the GPS position, XMP and comments.
    image.info.clear()
    for file_name, max_side in MAX_SIDE_BY_FILE_NAME.items():
        image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
        image.save(upload_path.with_name(file_name), "JPEG", quality=JPEG_QUALITY)
    upload_path.unlink()
