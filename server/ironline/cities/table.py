"""Searches the bundled city table. Data: GeoNames (geonames.org), CC BY 4.0."""

import csv
import lzma
from bisect import bisect_left
from dataclasses import dataclass
from enum import IntEnum
from functools import cache
from pathlib import Path

from ironline.cities.names import normalize_name

CITY_TABLE_PATH = Path(__file__).with_name("cities.csv.xz")
MAX_SEARCH_RESULTS = 10
_LAST_CODE_POINT = "\U0010ffff"


@dataclass(frozen=True, slots=True)
class City:
    id: int
    name: str
    region: str
    country: str
    latitude: float
    longitude: float
    population: int


class _MatchQuality(IntEnum):
    WHOLE_NAME = 0
    NAME_PREFIX = 1
    ALTERNATE_NAME_PREFIX = 2


@dataclass(frozen=True)
class _CityTable:
    cities_by_id: dict[int, City]
    # Sorted (normalized name, city id, whether it is an alternate name).
    name_index: list[tuple[str, int, bool]]


@cache
def _load_city_table() -> _CityTable:
    cities_by_id = {}
    name_index = []
    with lzma.open(CITY_TABLE_PATH, "rt", encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            city = City(
                id=int(row["id"]),
                name=row["name"],
                region=row["region"],
                country=row["country"],
                latitude=float(row["latitude"]),
                longitude=float(row["longitude"]),
                population=int(row["population"]),
            )
            cities_by_id[city.id] = city
            name_index.append((normalize_name(city.name), city.id, False))
            name_index.extend((name, city.id, True) for name in row["alternate_names"].split())
    return _CityTable(cities_by_id, sorted(name_index))


def find_city(city_id: int) -> City | None:
    return _load_city_table().cities_by_id.get(city_id)


def search_cities(query: str) -> list[City]:
    """Return the cities with a name that starts with `query`, best match and largest first.

    Text after a comma selects a region or country: "Springfield, Oregon".
    """
    name_prefix, _, area = query.partition(",")
    area_prefix = normalize_name(area)
    qualities = _match_names(normalize_name(name_prefix))
    ranked_cities = sorted(qualities, key=lambda city: (qualities[city], -city.population))
    if area_prefix:
        ranked_cities = [city for city in ranked_cities if _is_in_area(city, area_prefix)]
    return ranked_cities[:MAX_SEARCH_RESULTS]


def _match_names(prefix: str) -> dict[City, _MatchQuality]:
    if not prefix:
        return {}
    table = _load_city_table()
    start_index = bisect_left(table.name_index, (prefix,))
    end_index = bisect_left(table.name_index, (prefix + _LAST_CODE_POINT,))
    qualities: dict[City, _MatchQuality] = {}
    for name, city_id, is_alternate in table.name_index[start_index:end_index]:
        if name == prefix:
            quality = _MatchQuality.WHOLE_NAME
        elif is_alternate:
            quality = _MatchQuality.ALTERNATE_NAME_PREFIX
        else:
            quality = _MatchQuality.NAME_PREFIX
        city = table.cities_by_id[city_id]
        qualities[city] = min(quality, qualities.get(city, quality))
    return qualities


def _is_in_area(city: City, prefix: str) -> bool:
    return any(normalize_name(area).startswith(prefix) for area in (city.region, city.country))
