from typing import Annotated

from fastapi import APIRouter, Query

from ironline.auth.dependencies import CurrentUserId
from ironline.cities import table
from ironline.cities.schemas import CityResult
from ironline.limits import Limit, describe_limits

QUERY_LIMIT = Limit("cityQuery", 1, 100)

router = APIRouter(tags=["cities"])


@router.get("/cities", openapi_extra=describe_limits(QUERY_LIMIT))
def search_cities(
    _user_id: CurrentUserId,
    query: Annotated[str, Query(min_length=QUERY_LIMIT.min, max_length=QUERY_LIMIT.max)],
) -> list[CityResult]:
    cities = table.search_cities(query)
    return [CityResult.model_validate(city, from_attributes=True) for city in cities]
