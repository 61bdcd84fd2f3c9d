from datetime import timedelta

from ironline.clock import get_utc_now
from tests.builders import build_exercise, build_set, build_workout_exercise
from tests.social.helpers import create_crew, link_partners, list_feed, log_workout, post_link


def test_workout_from_before_joining_is_not_shared(ana, ben):
    workout_id = log_workout(ben, (get_utc_now() - timedelta(days=1)).date().isoformat())

    crew_id = create_crew(ana, ben)

    assert list_feed(ana, crew_id) == []
    assert ana.get(f"/shared-workouts/{workout_id}").status_code == 404


def test_partner_feed_pages_newest_first(ana, ben):
    link_partners(ana, ben)
    for day in range(1, 22):
        log_workout(ben, f"2025-03-{day:02}")
    path = f"/partners/{ben.user_id}/workouts"

    first_page = ana.get(path).json()
    last_page = ana.get(path, params={"offset": first_page["nextOffset"]}).json()

    assert first_page["items"][0]["date"] == "2025-03-21"
    assert [workout["date"] for workout in last_page["items"]] == ["2025-03-01"]
    assert last_page["nextOffset"] is None


def test_pending_request_shares_no_workouts(ana, ben):
    post_link(ana, "request", ben)

    assert ana.get(f"/partners/{ben.user_id}/workouts").status_code == 404


def test_detail_holds_sets_and_names_a_custom_exercise(ana, ben):
    create_crew(ana, ben)
    ben.save("exercise", build_exercise(id="carry", name="Zercher Carry"))
    workout_id = log_workout(
        ben, exercises=[build_workout_exercise("carry", [build_set(102.5, 5)])]
    )

    detail = ana.get(f"/shared-workouts/{workout_id}").json()

    assert detail["exercises"] == [
        {
            "exerciseId": "carry",
            "customName": "Zercher Carry",
            "sets": [
                {
                    "reps": 5,
                    "weightKg": 102.5,
                    "assistanceKg": 0,
                    "enteredUnit": "kg",
                    "isWarmup": False,
                }
            ],
        }
    ]


def test_workout_that_ends_before_its_start_has_no_duration(ana):
    crew_id = create_crew(ana)
    log_workout(ana, startedAtMs=2_000, endedAtMs=1_000)

    assert list_feed(ana, crew_id)[0]["durationMs"] == 0
