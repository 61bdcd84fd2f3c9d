from fastapi import APIRouter

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep
from ironline.stats.schemas import Stats, StatsUpload
from ironline.stats.service import load_stats, save_stats

router = APIRouter(prefix="/stats", tags=["stats"])


@router.put("", status_code=204)
def replace_stats(body: StatsUpload, user_id: CurrentUserId, database: DatabaseDep) -> None:
    with database.write() as session:
        save_stats(session, user_id, body)


@router.get("")
def get_stats(user_id: CurrentUserId, database: DatabaseDep) -> Stats:
    with database.read() as session:
        return load_stats(session, user_id)
