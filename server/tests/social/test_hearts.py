from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from ironline.clock import get_utc_now
from ironline.feed.models import Heart
from tests.builders import (
    build_workout,
)
from tests.social.helpers import (
    create_crew,
    give_heart,
    list_feed,
    log_workout,
)


@pytest.fixture
def crew_id(ana, ben):
    return create_crew(ana, ben)


@pytest.fixture
def workout_id(ben, crew_id):
    return log_workout(ben)


def count_hearts(database):
    with database.read() as session:
        return len(session.scalars(select(Heart)).all())


def test_heart_shows_in_the_feed(ana, crew_id, workout_id):
    give_heart(ana, workout_id)

    [workout] = list_feed(ana, crew_id)

    assert (workout["heartCount"], workout["hasOwnHeart"]) == (1, True)


def test_duplicate_heart_returns_409(ana, workout_id):
    give_heart(ana, workout_id)

    assert give_heart(ana, workout_id).status_code == 409


def test_one_of_eight_simultaneous_hearts_succeeds(ana, workout_id):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(give_heart, [ana] * 8, [workout_id] * 8))

    assert sorted(response.status_code for response in responses) == [204] + [409] * 7


def test_heart_on_own_workout_is_refused(ben, workout_id):
    assert give_heart(ben, workout_id).json()["code"] == "own_workout"


def test_heart_from_a_stranger_is_refused(cleo, workout_id):
    assert give_heart(cleo, workout_id).status_code == 404


def test_deleting_a_workout_removes_its_hearts(ana, ben, workout_id, database):
    give_heart(ana, workout_id).raise_for_status()

    ben.remove("workout", workout_id)

    assert count_hearts(database) == 0


def test_editing_a_workout_keeps_its_hearts(ana, ben, crew_id):
    workout = build_workout(get_utc_now().date().isoformat())
    ben.save("workout", workout)
    give_heart(ana, workout["id"])

    ben.save("workout", workout | {"name": "Edited"})

    [edited] = list_feed(ana, crew_id)
    assert (edited["name"], edited["heartCount"]) == ("Edited", 1)
