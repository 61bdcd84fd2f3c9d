from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from ironline.limits import Limit
from ironline.partners.schemas import LifterName
from ironline.schemas import ApiModel

_load_time_zone_names = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in _load_time_zone_names():
        raise ValueError("timeZone must be an IANA time zone name")
    return name


CrewName = Annotated[str, StringConstraints(strip_whitespace=True), Limit("crewName", 1, 40)]


class CreateCrewRequest(ApiModel):
    name: CrewName
    time_zone: Annotated[str, AfterValidator(check_time_zone)]


class RenameCrewRequest(ApiModel):
    name: CrewName


class JoinCrewRequest(ApiModel):
    invite_code: str = Field(max_length=40)


class CrewReference(ApiModel):
    id: str


class CrewMemberStatus(LifterName):
    has_trained_this_week: bool
    is_training_now: bool


class CrewSummary(ApiModel):
    id: str
    name: str
    streak_week_count: int
    members: list[CrewMemberStatus] = Field(description="Longest-standing first.")


class LeaderboardEntry(LifterName):
    rank: int
    heart_count: int


class CrewDetail(CrewSummary):
    invite_code: str
    owner_id: str | None = Field(description="Null when a block hides the owner.")
    hidden_member_ids: list[str] = Field(
        description="For the owner only: members hidden by a block, who must stay removable."
    )
    weekly_leaderboard: list[LeaderboardEntry]
    all_time_leaderboard: list[LeaderboardEntry]
