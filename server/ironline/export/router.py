from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep, RateLimiterDep, SettingsDep
from ironline.export.archive import generate_files
from ironline.export.records import load_user_data
from ironline.export.zip_stream import stream_zip
from ironline.rate_limits import RateLimit

EXPORTS_PER_USER = RateLimit("export per user", "20/hour")

router = APIRouter(tags=["export"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/export", response_class=ZipResponse)
def export_data(
    user_id: CurrentUserId,
    database: DatabaseDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> ZipResponse:
    """Stream a ZIP archive of the caller's data."""
    rate_limiter.check(EXPORTS_PER_USER, user_id)
    # The transaction ends before streaming, so that a slow download holds no connection.
    with database.read() as session:
        data = load_user_data(session, user_id)
    return ZipResponse(
        stream_zip(generate_files(data, settings.media_directory)),
        headers={
            "Content-Disposition": 'attachment; filename="ironline-export.zip"',
            "Cache-Control": "no-store",
        },
    )
