"""Statistics that the phone computes and `PUT /stats` replaces."""

import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base
from ironline.enums import Confidence, MuscleGroup, Tier


class StatsSummary(Base):
    __tablename__ = "stats_summaries"

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    # The phone's local date, on which the windows of the statistics end.
    date: Mapped[datetime.date]
    current_tier: Mapped[Tier | None]
    weekly_frequency: Mapped[float]
    updated_at: Mapped[datetime.datetime]


class PersonalRecord(Base):
    __tablename__ = "personal_records"

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    exercise_id: Mapped[str] = mapped_column(primary_key=True)
    e1rm_kg: Mapped[float]
    set_id: Mapped[str]
    achieved_at_ms: Mapped[int] = mapped_column(BigInteger)


class DotsSnapshot(Base):
    __tablename__ = "dots_snapshots"

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    squat_kg: Mapped[float]
    bench_kg: Mapped[float]
    deadlift_kg: Mapped[float]
    bodyweight_kg: Mapped[float]
    score: Mapped[float]
    tier: Mapped[Tier]


class MuscleScore(Base):
    __tablename__ = "muscle_scores"
    # The partner search then reads a candidate's six scores from the primary key alone.
    __table_args__ = ({"sqlite_with_rowid": False},)

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    muscle_group: Mapped[MuscleGroup] = mapped_column(primary_key=True)
    avg_working_kg: Mapped[float]
    exercise_count: Mapped[int]
    # 0 means that the group has no data.
    set_count: Mapped[int]
    confidence: Mapped[Confidence]
    updated_at: Mapped[datetime.datetime]
