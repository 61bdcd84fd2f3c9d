from typing import Annotated

from fastapi import APIRouter, Query

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep, EventHubDep, RateLimiterDep
from ironline.limits import Limit, describe_limits
from ironline.pagination import Offset
from ironline.partners import links, settings
from ironline.partners.candidates import load_candidate_page
from ironline.partners.comparison import load_partner_profile
from ironline.partners.lifters import MAX_DISTANCE_KM
from ironline.partners.models import LinkStatus
from ironline.partners.schemas import (
    CityChoice,
    DevicePosition,
    PartnerLinkRequest,
    PartnerLinkResponse,
    PartnerLinks,
    PartnerPage,
    PartnerProfile,
    PartnerSettingsResponse,
    PartnerSettingsUpdate,
)
from ironline.rate_limits import RateLimit
from ironline.realtime.events import PARTNER_LINK_CHANGED
from ironline.schemas import Id

# Each move yields new distances, from which another lifter's gym could be located.
LOCATION_CHANGES_PER_USER = RateLimit("gym location change per user", "20/day")
REQUESTS_PER_USER = RateLimit("partner request per user", "50/day")

router = APIRouter(tags=["partners"])


@router.get("/partner-settings")
def get_partner_settings(user_id: CurrentUserId, database: DatabaseDep) -> PartnerSettingsResponse:
    with database.read() as session:
        return settings.load_partner_settings(session, user_id)


@router.patch("/partner-settings", status_code=204)
def update_partner_settings(
    body: PartnerSettingsUpdate, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> None:
    with database.write() as session:
        settings.apply_settings_update(session, user_id, body)
        linked_ids = links.load_open_links(session, user_id).keys()
    hub.publish(linked_ids, PARTNER_LINK_CHANGED)


@router.put("/gym-location", status_code=204)
def set_gym_location(
    body: DevicePosition | CityChoice,
    user_id: CurrentUserId,
    database: DatabaseDep,
    rate_limiter: RateLimiterDep,
) -> None:
    rate_limiter.check(LOCATION_CHANGES_PER_USER, user_id)
    gym, city_name = settings.resolve_location(body)
    with database.write() as session:
        settings.save_gym_location(session, user_id, gym, city_name)


@router.delete("/gym-location", status_code=204)
def delete_gym_location(user_id: CurrentUserId, database: DatabaseDep) -> None:
    with database.write() as session:
        settings.save_gym_location(session, user_id, None)


@router.get("/partners", openapi_extra=describe_limits(Limit("partnerKm", 1, MAX_DISTANCE_KM)))
def list_partners(
    user_id: CurrentUserId,
    database: DatabaseDep,
    km: Annotated[int, Query(ge=1, le=MAX_DISTANCE_KM)] = MAX_DISTANCE_KM,
    offset: Offset = 0,
) -> PartnerPage:
    """List the nearby lifters with whom the caller has no pending or accepted link."""
    with database.read() as session:
        return load_candidate_page(session, user_id, km, offset)


@router.get("/partners/{partner_id}")
def get_partner(partner_id: Id, user_id: CurrentUserId, database: DatabaseDep) -> PartnerProfile:
    with database.read() as session:
        return load_partner_profile(session, user_id, partner_id)


@router.get("/partner-links")
def list_partner_links(user_id: CurrentUserId, database: DatabaseDep) -> PartnerLinks:
    with database.read() as session:
        return links.load_partner_links(session, user_id)


@router.post("/partner-links")
def update_partner_link(
    body: PartnerLinkRequest,
    user_id: CurrentUserId,
    database: DatabaseDep,
    hub: EventHubDep,
    rate_limiter: RateLimiterDep,
) -> PartnerLinkResponse:
    """Request, accept or decline. A request that crosses the other user's accepts it."""
    with database.write() as session:
        if body.action == "request":
            rate_limiter.check(REQUESTS_PER_USER, user_id)
            link_state = links.request_link(session, user_id, body.user_id)
        else:
            answer = LinkStatus.ACCEPTED if body.action == "accept" else LinkStatus.DECLINED
            link_state = links.answer_request(session, user_id, body.user_id, answer)
    hub.publish([user_id, body.user_id], PARTNER_LINK_CHANGED)
    return PartnerLinkResponse(link_state=link_state)


@router.delete("/partner-links/{partner_id}", status_code=204)
def delete_partner_link(
    partner_id: Id, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> None:
    with database.write() as session:
        links.remove_link(session, user_id, partner_id)
    hub.publish([user_id, partner_id], PARTNER_LINK_CHANGED)
