from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.errors import ApiError, NotFoundError
from ironline.stats.models import DotsSnapshot, MuscleScore, PersonalRecord, StatsSummary
from ironline.stats.schemas import Stats, StatsUpload
from ironline.sync.schemas import SyncCursor
from ironline.sync.versions import get_epoch_id, get_latest_version


class StaleCursorError(ApiError):
    status_code = 409
    code = "stale_cursor"


def save_stats(session: Session, user_id: str, upload: StatsUpload) -> None:
    """Replace the user's statistics, unless they were computed from outdated rows."""
    cursor = SyncCursor(epoch=get_epoch_id(session), version=get_latest_version(session, user_id))
    if upload.cursor != cursor:
        raise StaleCursorError(f"cursor must be ({cursor}), got ({upload.cursor})")

    for model in (StatsSummary, PersonalRecord, DotsSnapshot, MuscleScore):
        session.execute(delete(model).where(model.user_id == user_id))
    now = get_utc_now()
    session.add(
        StatsSummary(
            user_id=user_id,
            date=upload.date,
            current_tier=upload.current_tier,
            weekly_frequency=upload.weekly_frequency,
            updated_at=now,
        )
    )
    session.add_all(PersonalRecord(user_id=user_id, **dict(row)) for row in upload.personal_records)
    session.add_all(DotsSnapshot(user_id=user_id, **dict(row)) for row in upload.dots_snapshots)
    session.add_all(
        MuscleScore(user_id=user_id, updated_at=now, **dict(row)) for row in upload.muscle_scores
    )


def load_stats(session: Session, user_id: str) -> Stats:
    summary = session.get(StatsSummary, user_id)
    if summary is None:
        raise NotFoundError("the user has not uploaded statistics")
    records = select(PersonalRecord).filter_by(user_id=user_id).order_by(PersonalRecord.exercise_id)
    snapshots = select(DotsSnapshot).filter_by(user_id=user_id).order_by(DotsSnapshot.date)
    scores = select(MuscleScore).filter_by(user_id=user_id).order_by(MuscleScore.muscle_group)
    return Stats.model_validate(
        {
            "date": summary.date,
            "personal_records": session.scalars(records).all(),
            "dots_snapshots": session.scalars(snapshots).all(),
            "muscle_scores": session.scalars(scores).all(),
            "current_tier": summary.current_tier,
            "weekly_frequency": summary.weekly_frequency,
        },
        from_attributes=True,
    )
