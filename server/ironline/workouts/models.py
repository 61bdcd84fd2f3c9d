import datetime

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base
from ironline.enums import TrainingPlan, WeightUnit, WorkoutStatus


class WorkoutSession(Base):
    """A workout. An active one has no exercises and only serves a crew's "training now"."""

    __tablename__ = "workout_sessions"
    __table_args__ = (
        Index(None, "user_id", "date", "status"),
        UniqueConstraint("user_id", "import_key"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = create_user_id_column()
    status: Mapped[WorkoutStatus]
    name: Mapped[str] = mapped_column(default="")
    date: Mapped[datetime.date]
    started_at_ms: Mapped[int] = mapped_column(BigInteger)
    ended_at_ms: Mapped[int | None] = mapped_column(BigInteger)
    notes: Mapped[str] = mapped_column(default="")
    # Not a foreign key: a workout outlives its routine.
    routine_id: Mapped[str | None]
    plan: Mapped[TrainingPlan | None]
    import_id: Mapped[str | None]
    import_key: Mapped[str | None]
    volume_kg: Mapped[float] = mapped_column(default=0)
    set_count: Mapped[int] = mapped_column(default=0)


class WorkoutExercise(Base):
    __tablename__ = "workout_exercises"
    __table_args__ = ({"sqlite_with_rowid": False},)

    workout_id: Mapped[str] = mapped_column(
        ForeignKey(WorkoutSession.id, ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    exercise_id: Mapped[str]
    notes: Mapped[str]
    superset_group: Mapped[int | None]


class SetEntry(Base):
    """A set, whose public id is `{workout_id}:{order}`."""

    __tablename__ = "set_entries"
    __table_args__ = ({"sqlite_with_rowid": False},)

    workout_id: Mapped[str] = mapped_column(
        ForeignKey(WorkoutSession.id, ondelete="CASCADE"), primary_key=True
    )
    # Counts from 0 through the whole workout.
    order: Mapped[int] = mapped_column(primary_key=True)
    exercise_position: Mapped[int]
    reps: Mapped[int]
    weight_kg: Mapped[float]
    assistance_kg: Mapped[float]
    entered_unit: Mapped[WeightUnit]
    is_warmup: Mapped[bool]
    rpe: Mapped[float | None]
    e1rm_kg: Mapped[float | None]
