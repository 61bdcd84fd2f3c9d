"""Socket messages. An event names what changed and holds no user data: the app refetches."""

from typing import Literal, TypedDict


class HeartCreatedEvent(TypedDict):
    type: Literal["heart.created"]
    isOwnWorkout: bool


class ChangeEvent(TypedDict):
    type: Literal["crew.streak", "partner.request"]


Event = HeartCreatedEvent | ChangeEvent

CREW_CHANGED: ChangeEvent = {"type": "crew.streak"}
PARTNER_LINK_CHANGED: ChangeEvent = {"type": "partner.request"}
