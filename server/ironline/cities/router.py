from typing import Annotated

from fastapi import APIRouter, Query

from ironline.auth.dependencies import CurrentUserId
from ironline.cities import table
from ironline.cities.schemas import CityResult

router = APIRouter(tags=["cities"])


@router.get("/cities")
def search_cities(
    _user_id: CurrentUserId, query: Annotated[str, Query(min_length=1, max_length=100)]
) -> list[CityResult]:
    cities = table.search_cities(query)
    return [CityResult.model_validate(city, from_attributes=True) for city in cities]
