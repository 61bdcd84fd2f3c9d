"""Finds and ranks the discoverable lifters around a gym."""

from collections import defaultdict

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from ironline.moderation.blocks import load_hidden_user_ids
from ironline.partners.compatibility import ScoresByGroup, calculate_compatibility
from ironline.partners.errors import DiscoveryRequiredError, GymLocationRequiredError
from ironline.partners.geography import Coordinates, calculate_bounding_box, calculate_distance_km
from ironline.partners.lifters import (
    build_partner_summary,
    build_usable_score_condition,
    get_last_adult_birth_year,
    load_lifter,
    load_lifters,
)
from ironline.partners.links import load_open_links
from ironline.partners.models import PartnerSettings
from ironline.partners.schemas import PartnerPage
from ironline.profiles.models import Profile
from ironline.stats.models import MuscleScore

PAGE_SIZE = 50


def load_candidate_page(session: Session, user_id: str, radius_km: int, offset: int) -> PartnerPage:
    viewer = load_lifter(session, user_id)
    if not viewer.is_discoverable:
        raise DiscoveryRequiredError("only a discoverable user can browse partners")
    if viewer.gym is None:
        raise GymLocationRequiredError("browsing partners requires a gym location")

    excluded_ids = {
        user_id,
        *load_hidden_user_ids(session, user_id),
        *load_open_links(session, user_id),
    }
    scores_by_user_id = _load_nearby_scores(session, viewer.gym, radius_km)
    ranked_ids = sorted(
        scores_by_user_id.keys() - excluded_ids,
        key=lambda candidate_id: build_sort_key(
            candidate_id, calculate_compatibility(viewer.scores, scores_by_user_id[candidate_id])
        ),
    )

    end_offset = offset + PAGE_SIZE
    page_ids = ranked_ids[offset:end_offset]
    lifters = load_lifters(session, page_ids)
    return PartnerPage(
        items=[build_partner_summary(viewer, lifters[candidate_id]) for candidate_id in page_ids],
        next_offset=end_offset if end_offset < len(ranked_ids) else None,
    )


def build_sort_key(user_id: str, compatibility: int | None) -> tuple[bool, int, str]:
    """Order by descending compatibility, unknown last.

    The id breaks ties, because an order by exact distance would reveal more than whole kilometres.
    """
    return (compatibility is None, -(compatibility or 0), user_id)


def build_nearby_condition(center: Coordinates, radius_km: int) -> ColumnElement[bool]:
    """Select discoverable adults in the bounding box. The query must join Profile."""
    box = calculate_bounding_box(center, radius_km)
    return and_(
        PartnerSettings.discoverable.is_(True),
        PartnerSettings.gym_lat.between(*box.latitude_range),
        or_(*(PartnerSettings.gym_lng.between(west, east) for west, east in box.longitude_ranges)),
        Profile.birth_year <= get_last_adult_birth_year(),
    )


def _load_nearby_scores(
    session: Session, center: Coordinates, radius_km: int
) -> dict[str, ScoresByGroup]:
    # Executed on the connection: the ORM's result layer would add a cost to each of many rows.
    rows = session.connection().execute(
        select(
            PartnerSettings.user_id,
            PartnerSettings.gym_lat,
            PartnerSettings.gym_lng,
            MuscleScore.muscle_group,
            MuscleScore.avg_working_kg,
            MuscleScore.confidence,
        )
        .join(Profile, Profile.id == PartnerSettings.user_id)
        .outerjoin(
            MuscleScore,
            and_(MuscleScore.user_id == PartnerSettings.user_id, build_usable_score_condition()),
        )
        .where(build_nearby_condition(center, radius_km))
    )
    gyms_by_user_id = {}
    scores_by_user_id: defaultdict[str, dict[str, tuple[float, str]]] = defaultdict(dict)
    for user_id, latitude, longitude, muscle_group, weight_kg, confidence in rows.all():
        if user_id not in gyms_by_user_id and latitude is not None and longitude is not None:
            gyms_by_user_id[user_id] = Coordinates(latitude, longitude)
        if muscle_group is not None:
            scores_by_user_id[user_id][muscle_group] = (weight_kg, confidence)
    return {
        user_id: scores_by_user_id[user_id]
        for user_id, gym in gyms_by_user_id.items()
        if calculate_distance_km(center, gym) <= radius_km
    }
