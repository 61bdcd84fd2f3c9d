from dev.seed.demo_lifter import seed_demo_lifter
from dev.seed.social import seed_social
from ironline.crews.membership import load_crews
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
