from pathlib import Path

from fastapi.responses import FileResponse

from ironline.errors import NotFoundError

# A cached copy would stay on a shared phone after its owner signs out.
MEDIA_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


def build_media_response(path: Path) -> FileResponse:
    """The response honors range requests, which video players need in order to seek."""
    if not path.is_file():
        raise NotFoundError(f"media file {path.name} does not exist")
    return FileResponse(path, headers=MEDIA_HEADERS)
