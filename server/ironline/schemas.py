"""The base model and the field types that several features share."""

from datetime import date
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ironline.limits import Limit

# The start of the year 3000, which leaves room for any wrong device clock.
MAX_TIMESTAMP_MS = 32_503_680_000_000

Id = Annotated[str, Field(pattern=r"^[A-Za-z0-9:_-]{1,80}$")]
LocalDate = Annotated[date, Field(ge=date(1900, 1, 1))]
TimestampMs = Annotated[int, Field(ge=0, le=MAX_TIMESTAMP_MS)]
Name = Annotated[str, Limit("name", 1, 100)]
Notes = Annotated[str, Limit("notes", 0, 5_000)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class SyncedRow(ApiModel):
    """A row that the phone writes as a whole through `POST /sync`."""

    id: Id


class DatedRow(SyncedRow):
    """A synced row whose `date` must not be in the future."""

    date: LocalDate
