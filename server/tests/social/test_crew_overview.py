from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from tests.builders import build_upsert, build_workout
from tests.social.helpers import (
    create_crew,
    get_crew,
    give_heart,
    link_partners,
    list_feed,
    log_workout,
)

WEDNESDAY = datetime(2026, 6, 17, 12, tzinfo=UTC)
# Still Sunday in UTC, but Monday in Tokyo.
SUNDAY_EVENING = datetime(2026, 6, 14, 20, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(WEDNESDAY):
        yield


def create_crew_in_may(owner, *members, time_zone="UTC"):
    with time_machine.travel(datetime(2026, 5, 20, tzinfo=UTC)):
        return create_crew(owner, *members, time_zone=time_zone)


def list_ranks(leaderboard):
    return [(entry["rank"], entry["displayName"], entry["heartCount"]) for entry in leaderboard]


def start_workout(client, hours_ago):
    started_at_ms = int((WEDNESDAY - timedelta(hours=hours_ago)).timestamp() * 1000)
    marker = {"id": f"active-{client.user_id}", "date": "2026-06-17", "startedAtMs": started_at_ms}
    client.save("activeWorkout", marker)


def test_streak_counts_the_weeks_in_which_every_member_trained(ana, ben):
    crew_id = create_crew_in_may(ana, ben)
    for day in ["2026-05-26", "2026-06-02", "2026-06-09", "2026-06-16"]:
        log_workout(ana, day)
    for day in ["2026-06-07", "2026-06-08"]:
        log_workout(ben, day)

    assert get_crew(ana, crew_id)["streakWeekCount"] == 2


@pytest.mark.parametrize("week_count", [12, 13, 14, 60])
def test_long_streak_is_counted_in_full(ana, week_count):
    with time_machine.travel(WEDNESDAY - timedelta(weeks=100)):
        crew_id = create_crew(ana)
    mondays = [date(2026, 6, 8) - timedelta(weeks=index) for index in range(week_count)]
    ana.sync(*(build_upsert("workout", build_workout(monday)) for monday in mondays))

    assert get_crew(ana, crew_id)["streakWeekCount"] == week_count


def test_removing_a_member_does_not_repair_the_streak(ana, ben):
    crew_id = create_crew_in_may(ana, ben)
    log_workout(ana, "2026-06-09")

    ana.delete(f"/crews/{crew_id}/members/{ben.user_id}")

    assert get_crew(ana, crew_id)["streakWeekCount"] == 0


def test_members_show_who_has_yet_to_train(ana, ben):
    crew_id = create_crew_in_may(ana, ben)
    log_workout(ana, "2026-06-15")
    log_workout(ben, "2026-06-14")

    members = get_crew(ana, crew_id)["members"]

    assert [member["hasTrainedThisWeek"] for member in members] == [True, False]


@pytest.mark.parametrize(("time_zone", "has_trained"), [("UTC", True), ("Asia/Tokyo", False)])
def test_current_week_follows_the_crew_time_zone(ana, time_zone, has_trained):
    crew_id = create_crew_in_may(ana, time_zone=time_zone)
    log_workout(ana, "2026-06-13")

    with time_machine.travel(SUNDAY_EVENING):
        [member] = get_crew(ana, crew_id)["members"]

    assert member["hasTrainedThisWeek"] is has_trained


def test_training_now_lasts_four_hours(ana, ben):
    crew_id = create_crew(ana, ben)
    start_workout(ana, hours_ago=3.9)
    start_workout(ben, hours_ago=4.1)

    members = get_crew(ana, crew_id)["members"]

    assert [member["isTrainingNow"] for member in members] == [True, False]


def test_active_workout_is_in_neither_feed_nor_streak(ana):
    crew_id = create_crew(ana)

    start_workout(ana, hours_ago=1)

    assert (list_feed(ana, crew_id), get_crew(ana, crew_id)["streakWeekCount"]) == ([], 0)


def test_leaderboard_ranks_hearts_received(ana, ben, cleo):
    crew_id = create_crew(ana, ben, cleo)
    give_heart(ana, log_workout(ben))
    give_heart(ana, log_workout(cleo))

    leaderboard = get_crew(ana, crew_id)["weeklyLeaderboard"]

    assert list_ranks(leaderboard) == [(1, "Ben", 1), (1, "Cleo", 1), (3, "Ana", 0)]


def test_heart_from_last_week_counts_only_all_time(ana, ben):
    crew_id = create_crew_in_may(ana, ben)
    with time_machine.travel(SUNDAY_EVENING):
        give_heart(ben, log_workout(ana))

    crew = get_crew(ana, crew_id)

    assert list_ranks(crew["weeklyLeaderboard"])[0] == (1, "Ana", 0)
    assert list_ranks(crew["allTimeLeaderboard"])[0] == (1, "Ana", 1)


def test_heart_from_outside_the_crew_does_not_count(ana, ben):
    crew_id = create_crew(ana)
    link_partners(ana, ben)

    give_heart(ben, log_workout(ana)).raise_for_status()

    assert list_ranks(get_crew(ana, crew_id)["allTimeLeaderboard"]) == [(1, "Ana", 0)]
