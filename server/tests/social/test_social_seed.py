import time_machine

from dev.seed.demo_lifter import seed_demo_lifter
from dev.seed.social import seed_social
from ironline.crews.membership import load_crews
from ironline.crews.overview import load_crew_detail
from ironline.partners.links import load_open_links


def test_seeding_twice_leaves_one_crew_and_one_link_of_each_kind(database, settings):
    user_id = seed_demo_lifter(database, settings)

    seed_social(database, user_id)
    seed_social(database, user_id)

    with database.read() as session:
        assert [crew.name for crew in load_crews(session, user_id)] == ["Dawn Patrol"]
        assert sorted(load_open_links(session, user_id).values()) == [
            "accepted",
            "incoming",
            "sent",
        ]


def test_demo_crew_has_a_streak_hearts_and_a_member_in_training(database, settings):
    user_id = seed_demo_lifter(database, settings)

    seed_social(database, user_id)

    with database.read() as session:
        crew = load_crew_detail(session, load_crews(session, user_id)[0], user_id)
    assert crew.streak_week_count >= 5
    assert crew.all_time_leaderboard[0].heart_count > 0
    assert [member.display_name for member in crew.members if member.is_training_now] == [
        "Jonas Thiel"
    ]


def test_seeding_on_a_later_monday_fills_the_weekly_leaderboard(database, settings):
    for day in ("2026-06-03", "2026-06-15"):
        with time_machine.travel(f"{day}T09:00:00"):
            user_id = seed_demo_lifter(database, settings)
            seed_social(database, user_id)

    with time_machine.travel("2026-06-15T09:00:00"), database.read() as session:
        crew = load_crew_detail(session, load_crews(session, user_id)[0], user_id)
    assert crew.weekly_leaderboard[0].heart_count > 0
