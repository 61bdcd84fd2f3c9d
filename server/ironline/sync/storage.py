"""Reads and writes the rows of any entity."""

from collections.abc import Collection, Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ironline.sync.entities import MODELS, ROW_SCHEMAS, Entity, Row
from ironline.workouts.schemas import WorkoutRow
from ironline.workouts.storage import load_workouts, save_workouts


def load_rows(session: Session, entity: Entity, row_ids: Collection[str]) -> Sequence[Row]:
    if entity is Entity.WORKOUT:
        return load_workouts(session, row_ids)
    model = MODELS[entity]
    records = session.scalars(select(model).where(model.id.in_(row_ids)))
    return [ROW_SCHEMAS[entity].model_validate(record, from_attributes=True) for record in records]


def save_rows(session: Session, user_id: str, entity: Entity, rows: Sequence[Row]) -> None:
    if entity is Entity.WORKOUT:
        save_workouts(session, user_id, [row for row in rows if isinstance(row, WorkoutRow)])
        return
    # No table references these rows, so replacing them cascades to nothing.
    delete_rows(session, entity, [row.id for row in rows])
    model = MODELS[entity]
    session.add_all(model(user_id=user_id, **row.model_dump(by_alias=False)) for row in rows)


def delete_rows(session: Session, entity: Entity, row_ids: Collection[str]) -> None:
    model = MODELS[entity]
    session.execute(delete(model).where(model.id.in_(row_ids)))
