from ironline.schemas import ApiModel


class CityResult(ApiModel):
    id: int
    name: str
    # Empty for a country without regions.
    region: str
    country: str
