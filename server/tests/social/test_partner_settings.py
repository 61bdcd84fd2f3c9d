from ironline.clock import get_utc_now
from ironline.partners.models import PartnerSettings
from tests.builders import build_profile
from tests.social.helpers import list_candidate_names, set_discoverable


def set_age(client, age):
    client.save("profile", build_profile(client.user_id, birthYear=get_utc_now().year - age))


def test_discovery_is_off_by_default(client):
    assert client.get("/partner-settings").json() == {
        "isDiscoverable": False,
        "gymLocation": None,
        "contactLine": "",
    }


def test_minor_cannot_switch_discovery_on(client):
    set_age(client, 17)

    assert set_discoverable(client, True).json()["code"] == "adults_only"


def test_lifter_who_corrects_the_age_to_17_disappears(ana, ben):
    set_age(ben, 17)

    assert list_candidate_names(ana) == []


def test_gym_location_can_be_saved_before_the_profile(client):
    client.put("/gym-location", json={"cityId": 2867714})

    assert client.get("/partner-settings").json()["gymLocation"] == {"cityName": "Munich"}


def test_coordinates_are_stored_with_two_decimals(client, database):
    client.put("/gym-location", json={"latitude": 38.716672, "longitude": -9.139883})

    with database.read() as session:
        stored = session.get_one(PartnerSettings, client.user_id)
        assert (stored.gym_lat, stored.gym_lng) == (38.72, -9.14)


def test_unknown_city_id_is_refused(client):
    assert client.put("/gym-location", json={"cityId": 1}).status_code == 404


def test_latitude_beyond_a_pole_is_refused(client):
    assert client.put("/gym-location", json={"latitude": 91, "longitude": 0}).status_code == 422


def test_saving_the_contact_line_keeps_the_visibility(ana):
    ana.patch("/partner-settings", json={"contactLine": "@ana"})

    assert ana.get("/partner-settings").json()["isDiscoverable"] is True
