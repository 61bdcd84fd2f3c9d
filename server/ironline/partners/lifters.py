"""Loads what partner features know about a user, and reduces it to what another user may see."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.enums import Confidence, ExperienceLevel, Tier
from ironline.partners.compatibility import ScoresByGroup, calculate_compatibility
from ironline.partners.errors import ProfileRequiredError
from ironline.partners.geography import Coordinates, calculate_distance_km, round_distance_km
from ironline.partners.models import PartnerSettings
from ironline.partners.schemas import Distance, PartnerSummary
from ironline.profiles.models import Profile
from ironline.stats.models import MuscleScore, StatsSummary

ADULT_AGE = 18
MAX_DISTANCE_KM = 25
MAX_STATS_AGE = timedelta(days=90)


@dataclass(frozen=True)
class Lifter:
    user_id: str
    display_name: str
    experience: ExperienceLevel
    is_adult: bool
    is_discoverable: bool
    gym: Coordinates | None
    gym_city_name: str | None
    contact_line: str
    tier: Tier | None
    weekly_frequency: float | None
    scores: ScoresByGroup


def get_last_adult_birth_year() -> int:
    return get_utc_now().year - ADULT_AGE


def build_usable_score_condition() -> ColumnElement[bool]:
    return and_(
        MuscleScore.avg_working_kg > 0,
        MuscleScore.set_count > 0,
        MuscleScore.updated_at > get_utc_now() - MAX_STATS_AGE,
    )


def get_gym_coordinates(settings: PartnerSettings | None) -> Coordinates | None:
    if settings is None or settings.gym_lat is None or settings.gym_lng is None:
        return None
    return Coordinates(settings.gym_lat, settings.gym_lng)


def load_lifters(session: Session, user_ids: Collection[str]) -> dict[str, Lifter]:
    """Return the lifters by user id, without those who have no profile."""
    scores_by_user_id = _load_scores(session, user_ids)
    is_current_summary = StatsSummary.updated_at > get_utc_now() - MAX_STATS_AGE
    rows = session.execute(
        select(Profile, PartnerSettings, StatsSummary)
        .outerjoin(PartnerSettings, PartnerSettings.user_id == Profile.id)
        .outerjoin(StatsSummary, and_(StatsSummary.user_id == Profile.id, is_current_summary))
        .where(Profile.id.in_(user_ids))
    )
    return {
        profile.id: _build_lifter(profile, settings, stats, scores_by_user_id[profile.id])
        for profile, settings, stats in rows
    }


def load_lifter(session: Session, user_id: str) -> Lifter:
    lifter = load_lifters(session, [user_id]).get(user_id)
    if lifter is None:
        raise ProfileRequiredError(f"user {user_id} has no profile")
    return lifter


def find_visible_distance(viewer: Lifter, other: Lifter) -> Distance | None:
    """Return the distance if the two can discover each other.

    Even an accepted partner gets none beyond MAX_DISTANCE_KM or once discovery is off.
    """
    if not (viewer.is_discoverable and other.is_discoverable and viewer.gym and other.gym):
        return None
    distance_km = calculate_distance_km(viewer.gym, other.gym)
    if distance_km > MAX_DISTANCE_KM:
        return None
    return Distance(
        km=round_distance_km(distance_km), city_name=other.gym_city_name or viewer.gym_city_name
    )


def build_partner_summary(viewer: Lifter, other: Lifter) -> PartnerSummary:
    return PartnerSummary(
        user_id=other.user_id,
        display_name=other.display_name,
        tier=other.tier,
        compatibility=calculate_compatibility(viewer.scores, other.scores),
        distance=find_visible_distance(viewer, other),
    )


def _load_scores(
    session: Session, user_ids: Collection[str]
) -> defaultdict[str, dict[str, tuple[float, Confidence]]]:
    scores_by_user_id: defaultdict[str, dict[str, tuple[float, Confidence]]] = defaultdict(dict)
    for score in session.scalars(
        select(MuscleScore).where(MuscleScore.user_id.in_(user_ids), build_usable_score_condition())
    ):
        scores_by_user_id[score.user_id][score.muscle_group] = (
            score.avg_working_kg,
            score.confidence,
        )
    return scores_by_user_id


def _build_lifter(
    profile: Profile,
    settings: PartnerSettings | None,
    stats: StatsSummary | None,
    scores: ScoresByGroup,
) -> Lifter:
    # The birth year can be edited after discovery was switched on.
    is_adult = profile.birth_year <= get_last_adult_birth_year()
    return Lifter(
        user_id=profile.id,
        display_name=profile.display_name,
        experience=profile.experience,
        is_adult=is_adult,
        is_discoverable=is_adult and settings is not None and settings.discoverable,
        gym=get_gym_coordinates(settings),
        gym_city_name=settings.gym_city_name if settings else None,
        contact_line=settings.contact_line if settings else "",
        tier=stats.current_tier if stats else None,
        weekly_frequency=stats.weekly_frequency if stats else None,
        scores=scores,
    )
