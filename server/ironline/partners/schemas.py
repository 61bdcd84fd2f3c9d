from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from ironline.enums import Confidence, ExperienceLevel, MuscleGroup, Tier
from ironline.limits import Limit
from ironline.schemas import ApiModel, Id


class GymLocation(ApiModel):
    city_name: str | None = Field(description="Null for a device position.")


class PartnerSettingsResponse(ApiModel):
    is_discoverable: bool
    gym_location: GymLocation | None
    contact_line: str


class PartnerSettingsUpdate(ApiModel):
    """An omitted field keeps its value."""

    is_discoverable: bool | None = None
    contact_line: Annotated[str, Limit("contactLine", 0, 120)] | None = None


class DevicePosition(ApiModel):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)


class CityChoice(ApiModel):
    city_id: int


class LifterName(ApiModel):
    user_id: str
    display_name: str


class Distance(ApiModel):
    km: int
    city_name: str | None = Field(
        description="Set when either location is a city, which makes `km` approximate."
    )


class PartnerSummary(LifterName):
    tier: Tier | None
    compatibility: int | None
    distance: Distance | None


class PartnerPage(ApiModel):
    items: list[PartnerSummary]
    next_offset: int | None


class PartnerLinks(ApiModel):
    incoming: list[PartnerSummary]
    sent: list[PartnerSummary]
    accepted: list[PartnerSummary]


class LinkState(StrEnum):
    """A link as one of its two users sees it."""

    NONE = "none"
    INCOMING = "incoming"
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class MuscleComparison(ApiModel):
    muscle_group: MuscleGroup
    own_kg: float | None
    partner_kg: float | None
    confidence: Confidence | None = Field(description="The lower of the two, if both have data.")


class PartnerProfile(PartnerSummary):
    experience: ExperienceLevel
    weekly_frequency: float | None
    workout_count: int
    muscles: list[MuscleComparison]
    link_state: LinkState
    contact_line: str | None = Field(description="Null unless the link is accepted.")


class PartnerLinkRequest(ApiModel):
    user_id: Id
    action: Literal["request", "accept", "decline"]


class PartnerLinkResponse(ApiModel):
    link_state: LinkState
