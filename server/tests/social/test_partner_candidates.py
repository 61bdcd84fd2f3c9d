from datetime import timedelta

import time_machine

from ironline.clock import get_utc_now
from ironline.partners import candidates
from tests.social.helpers import list_candidate_names, set_discoverable


def test_identical_scores_at_high_confidence_show_100_percent(ana, ben):
    assert ana.get("/partners?km=25").json() == {
        "items": [
            {
                "userId": ben.user_id,
                "displayName": "Ben",
                "tier": "intermediate",
                "compatibility": 100,
                "distance": {"km": 1, "cityName": None},
            }
        ],
        "nextOffset": None,
    }


def test_candidates_sort_by_compatibility_with_unknown_last(ana, create_lifter):
    create_lifter("Two groups", weights_kg={"legs": 100, "back": 80})
    create_lifter("Zero percent", weights_kg={"legs": 0.1, "back": 0.1, "chest": 0.1})
    create_lifter("Equal")

    items = ana.get("/partners").json()["items"]

    assert [item["compatibility"] for item in items] == [100, 0, None]


def test_25_km_is_the_edge(create_lifter):
    viewer = create_lifter("Viewer", gym=(0, 0))
    create_lifter("24.99 km", gym=(0.12, 0.19))
    create_lifter("25.09 km", gym=(0.05, 0.22))
    create_lifter("Corner of the bounding box", gym=(0.2, 0.2))

    assert list_candidate_names(viewer) == ["24.99 km"]


def test_smaller_radius_narrows_the_list(ana, create_lifter):
    create_lifter("11 km", gym=(38.82, -9.14))

    assert list_candidate_names(ana, km=10) == []


def test_radius_above_25_km_is_refused(ana):
    assert ana.get("/partners?km=26").status_code == 422


def test_lifters_find_each_other_across_the_antimeridian(create_lifter):
    west = create_lifter("West", gym=(-16.8, 179.95))
    east = create_lifter("East", gym=(-16.8, -179.95))

    assert (list_candidate_names(west), list_candidate_names(east)) == (["East"], ["West"])


def test_pages_hold_every_candidate_once(ana, create_lifter, monkeypatch):
    monkeypatch.setattr(candidates, "PAGE_SIZE", 2)
    for name in "XYZ":
        create_lifter(name)

    first_page = ana.get("/partners").json()
    last_page = ana.get("/partners", params={"offset": first_page["nextOffset"]}).json()

    names = [item["displayName"] for item in first_page["items"] + last_page["items"]]
    assert sorted(names) == ["X", "Y", "Z"]
    assert last_page["nextOffset"] is None


def test_scores_and_tier_older_than_90_days_count_as_no_data(ana, create_lifter):
    with time_machine.travel(get_utc_now() - timedelta(days=91)):
        create_lifter("Lapsed")

    [candidate] = ana.get("/partners").json()["items"]

    assert (candidate["compatibility"], candidate["tier"]) == (None, None)


def test_city_location_names_the_city(ana, ben):
    [lisbon, *_] = ben.get("/cities", params={"query": "lisboa"}).json()
    ben.put("/gym-location", json={"cityId": lisbon["id"]})

    [candidate] = ana.get("/partners").json()["items"]

    assert candidate["distance"] == {"km": 1, "cityName": "Lisbon"}


def test_hidden_user_cannot_browse(ana):
    set_discoverable(ana, False)

    assert ana.get("/partners").json()["code"] == "discovery_required"


def test_browsing_needs_a_gym_location(ana):
    ana.delete("/gym-location")

    assert ana.get("/partners").json()["code"] == "gym_location_required"


def test_profile_compares_all_six_groups(ana, create_lifter):
    other = create_lifter("Legs only", weights_kg={"legs": 120})

    muscles = ana.get(f"/partners/{other.user_id}").json()["muscles"]

    assert len(muscles) == 6
    assert muscles[:2] == [
        {"muscleGroup": "legs", "ownKg": 100, "partnerKg": 120, "confidence": "high"},
        {"muscleGroup": "back", "ownKg": 80, "partnerKg": None, "confidence": None},
    ]
