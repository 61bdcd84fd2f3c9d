import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from ironline.partners.geography import (
    Coordinates,
    calculate_bounding_box,
    calculate_distance_km,
    round_distance_km,
)


def test_distance_from_lisbon_to_porto():
    distance_km = calculate_distance_km(Coordinates(38.72, -9.14), Coordinates(41.15, -8.61))

    assert distance_km == pytest.approx(274, abs=0.5)


def test_distance_across_the_antimeridian_is_the_short_arc():
    distance_km = calculate_distance_km(Coordinates(0, 179.95), Coordinates(0, -179.95))

    assert distance_km == pytest.approx(11.1, abs=0.05)


def test_same_gym_is_reported_as_1_km():
    assert round_distance_km(0) == 1


@settings(derandomize=True, max_examples=300, deadline=None)
@given(
    latitude=st.sampled_from([-90, -89.9, -16.8, 0, 64.1, 89.7, 90]),
    longitude=st.sampled_from([-180, -179.9, 0, 179.9, 180]),
    latitude_offset=st.floats(-0.25, 0.25),
    longitude_offset=st.floats(-0.5, 0.5),
)
def test_bounding_box_contains_every_point_within_the_radius(
    latitude, longitude, latitude_offset, longitude_offset
):
    center = Coordinates(latitude, longitude)
    point = Coordinates(
        max(-90, min(90, latitude + latitude_offset)),
        (longitude + longitude_offset + 180) % 360 - 180,
    )
    assume(calculate_distance_km(center, point) <= 25)

    box = calculate_bounding_box(center, 25)

    assert box.latitude_range[0] <= point.latitude <= box.latitude_range[1]
    assert any(west <= point.longitude <= east for west, east in box.longitude_ranges)
