from typing import Annotated, Literal

from ironline.limits import Limit
from ironline.schemas import ApiModel, Id


class BlockRequest(ApiModel):
    user_id: Id


class ReportRequest(ApiModel):
    user_id: Id
    reason: Literal["harassment", "inappropriate", "spam", "underage", "other"]
    details: Annotated[str, Limit("reportDetails", 0, 1000)]
