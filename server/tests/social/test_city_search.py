import pytest

from ironline.cities.table import search_cities


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("LISBON", "Lisbon"),
        ("Lisboa", "Lisbon"),
        ("München", "Munich"),
        ("munchen", "Munich"),
        ("東京", "Tokyo"),
        ("Москва", "Moscow"),
        ("القاهرة", "Cairo"),
        ("sao paulo", "São Paulo"),
        ("lodz", "Łódź"),
        ("  new-york ", "New York City"),
        ("amsterd", "Amsterdam"),
    ],
)
def test_first_result_ignores_case_accents_and_language(query, expected_name):
    assert search_cities(query)[0].name == expected_name


def test_result_names_region_and_country():
    city = search_cities("München")[0]

    assert (city.region, city.country) == ("Bavaria", "Germany")


def test_namesakes_sort_by_population():
    regions = [city.region for city in search_cities("Springfield")]

    assert regions[:3] == ["Missouri", "Massachusetts", "Illinois"]


def test_text_after_a_comma_selects_the_region():
    assert [city.region for city in search_cities("Springfield, oreg")] == ["Oregon"]


@pytest.mark.parametrize("query", ["Xqzzyville", "%", " , "])
def test_unknown_city_has_no_results(query):
    assert search_cities(query) == []


def test_short_prefix_returns_ten_results():
    assert len(search_cities("s")) == 10
