"""The built-in exercises. The app reads the same data file."""

from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from ironline.exercises.schemas import ExerciseDefinition

CATALOG_PATH = Path(__file__).with_name("catalog.json")


@cache
def load_catalog() -> dict[str, ExerciseDefinition]:
    exercises = TypeAdapter(list[ExerciseDefinition]).validate_json(CATALOG_PATH.read_bytes())
    return {exercise.id: exercise for exercise in exercises}
