from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ironline.enums import Confidence, MuscleGroup, WorkoutStatus
from ironline.partners.compatibility import CONFIDENCE_WEIGHTS, ScoresByGroup
from ironline.partners.lifters import build_partner_summary
from ironline.partners.links import load_visible_pair
from ironline.partners.schemas import LinkState, MuscleComparison, PartnerProfile
from ironline.workouts.models import WorkoutSession


def load_partner_profile(session: Session, user_id: str, other_id: str) -> PartnerProfile:
    pair = load_visible_pair(session, user_id, other_id)
    workout_count = session.execute(
        select(func.count()).where(
            WorkoutSession.user_id == other_id, WorkoutSession.status == WorkoutStatus.FINISHED
        )
    ).scalar_one()
    return PartnerProfile(
        **dict(build_partner_summary(pair.viewer, pair.other)),
        experience=pair.other.experience,
        weekly_frequency=pair.other.weekly_frequency,
        workout_count=workout_count,
        muscles=[
            _compare_group(group, pair.viewer.scores, pair.other.scores) for group in MuscleGroup
        ],
        link_state=pair.link_state,
        contact_line=pair.other.contact_line if pair.link_state == LinkState.ACCEPTED else None,
    )


def _compare_group(
    group: MuscleGroup, own_scores: ScoresByGroup, partner_scores: ScoresByGroup
) -> MuscleComparison:
    own_kg, own_confidence = own_scores.get(group, (None, None))
    partner_kg, partner_confidence = partner_scores.get(group, (None, None))
    confidence = None
    if own_confidence and partner_confidence:
        confidence = Confidence(
            min(own_confidence, partner_confidence, key=lambda level: CONFIDENCE_WEIGHTS[level])
        )
    return MuscleComparison(
        muscle_group=group, own_kg=own_kg, partner_kg=partner_kg, confidence=confidence
    )
