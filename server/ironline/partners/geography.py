import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
STORED_DECIMAL_COUNT = 2


class Coordinates(NamedTuple):
    latitude: float
    longitude: float


class BoundingBox(NamedTuple):
    latitude_range: tuple[float, float]
    # Two ranges when the box crosses the antimeridian.
    longitude_ranges: list[tuple[float, float]]


def round_coordinates(latitude: float, longitude: float) -> Coordinates:
    """Reduce a position to a cell of about 1 km, which is all that the server stores."""
    return Coordinates(
        round(latitude, STORED_DECIMAL_COUNT), round(longitude, STORED_DECIMAL_COUNT)
    )


def calculate_distance_km(first: Coordinates, second: Coordinates) -> float:
    """Return the great-circle distance by the haversine formula."""
    first_latitude = math.radians(first.latitude)
    second_latitude = math.radians(second.latitude)
    longitude_difference = math.radians(second.longitude - first.longitude)
    haversine = (
        math.sin((second_latitude - first_latitude) / 2) ** 2
        + math.cos(first_latitude)
        * math.cos(second_latitude)
        * math.sin(longitude_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


def round_distance_km(distance_km: float) -> int:
    """Return whole kilometres, at least 1, so that nobody learns that a gym is shared."""
    return max(1, round(distance_km))


def calculate_bounding_box(center: Coordinates, radius_km: float) -> BoundingBox:
    """Return a box that contains every point within `radius_km` of `center`."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    south = center.latitude - math.degrees(angular_radius)
    north = center.latitude + math.degrees(angular_radius)
    contains_pole = south <= -90 or north >= 90
    if contains_pole:
        return BoundingBox((south, north), [(-180, 180)])

    half_width = math.asin(math.sin(angular_radius) / math.cos(math.radians(center.latitude)))
    west = center.longitude - math.degrees(half_width)
    east = center.longitude + math.degrees(half_width)
    if west <= -180:
        return BoundingBox((south, north), [(west + 360, 180), (-180, east)])
    if east >= 180:
        return BoundingBox((south, north), [(west, 180), (-180, east - 360)])
    return BoundingBox((south, north), [(west, east)])
