from typing import Annotated

from fastapi import Query

MAX_OFFSET = 1_000_000

Offset = Annotated[int, Query(ge=0, le=MAX_OFFSET)]
