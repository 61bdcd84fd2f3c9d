import pytest

from dev.synthetic_lifter.drawing import draw_standing_photo
from tests.media.uploads import encode_image, run_upload_job, upload_photo

FORECAST = {"forecastDate": "2026-06-29", "forecastWeightKg": 76.5, "weeklyRateKg": -0.5}


@pytest.fixture
def check_in(client, database, settings):
    """Return a function that uploads a photo, runs its job and returns the result."""

    def upload_and_analyze(image=None, **fields):
        response = upload_photo(client, image and encode_image(image), **fields)
        run_upload_job(database, settings, response)
        return client.get(f"/photos/{response.json()['id']}").json()["result"]

    return upload_and_analyze


def list_codes(result):
    return [note["code"] for note in result["notes"]]


def test_blank_photo_has_no_person(check_in):
    assert list_codes(check_in()) == ["no_person"]


def test_first_photo_of_a_person_is_the_baseline(check_in):
    codes = list_codes(check_in(draw_standing_photo(waist_meters=0.3)))

    assert codes == ["front_baseline", "well_framed", "well_lit"]


def test_narrower_waist_is_compared_with_the_earlier_photo(check_in):
    check_in(draw_standing_photo(waist_meters=0.34), date="2026-03-01")

    note = check_in(draw_standing_photo(waist_meters=0.28))["notes"][0]

    assert (note["code"], note["referenceDate"]) == ("waist_narrower", "2026-03-01")


def test_same_photo_twice_shows_no_change(check_in):
    check_in(draw_standing_photo(waist_meters=0.3))

    assert list_codes(check_in(draw_standing_photo(waist_meters=0.3)))[0] == "outline_unchanged"


def test_future_you_follows_the_forecast(check_in):
    assert check_in(**FORECAST, forecastBodyFatPct=16.2)["futureYou"] == {
        "direction": "losing",
        "date": "2026-06-29",
        "weightKg": 76.5,
        "weeklyRateKg": -0.5,
        "bodyFatPct": 16.2,
    }


@pytest.mark.parametrize(("weekly_rate_kg", "expected"), [(0.02, "steady"), (0.25, "gaining")])
def test_future_you_direction_follows_the_weekly_rate(check_in, weekly_rate_kg, expected):
    result = check_in(**FORECAST | {"weeklyRateKg": weekly_rate_kg})

    assert result["futureYou"]["direction"] == expected


def test_future_you_is_absent_without_a_forecast(check_in):
    assert check_in()["futureYou"] is None


def test_future_you_is_absent_for_an_implausible_rate(check_in):
    assert check_in(**FORECAST | {"weeklyRateKg": -7})["futureYou"] is None
