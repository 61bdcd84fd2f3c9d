"""Lifters nearby, partner requests and a crew with hearts, around the demo lifter."""

from datetime import UTC, date, datetime, timedelta
from random import Random

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.seed.rows import derive_id, push_rows
from dev.seed.social_lifters import (
    DIEGO,
    JONAS,
    LENA,
    LISBON,
    MAYA,
    NEARBY_LIFTERS,
    TOMAS,
    NearbyLifter,
    build_lifter_workouts,
    save_lifter_stats,
)
from ironline.auth.models import User
from ironline.auth.service import create_user, find_user_by_email
from ironline.clock import get_utc_now
from ironline.crews.membership import add_crew
from ironline.crews.models import CrewMember
from ironline.database import Database
from ironline.enums import WorkoutStatus
from ironline.feed.models import Heart
from ironline.partners.links import request_link
from ironline.partners.models import PartnerSettings
from ironline.profiles.models import Profile
from ironline.profiles.schemas import ProfileRow
from ironline.workouts.models import WorkoutSession

CREW_AGE = timedelta(weeks=7)
HEART_PROBABILITY = 0.6
HEART_DELAY = timedelta(hours=20)


def seed_social(database: Database, demo_user_id: str) -> None:
    """Create the lifters on the first run. Later runs extend their histories to today."""
    with database.read() as session:
        demo_user = session.get_one(User, demo_user_id)
        start_date = (demo_user.created_at - CREW_AGE).date()
        is_first_run = find_user_by_email(session, MAYA.email) is None
    user_ids = {
        lifter: _seed_lifter(database, lifter, demo_user_id, start_date)
        for lifter in NEARBY_LIFTERS
    }
    crew_mate_ids = [user_ids[lifter] for lifter in (MAYA, JONAS, DIEGO)]
    with database.write() as session:
        if is_first_run:
            _seed_links(session, demo_user_id, user_ids)
            _seed_crew(session, [demo_user_id, *crew_mate_ids], start_date)
        _seed_hearts(session, demo_user_id, crew_mate_ids, start_date)
        _start_workout(session, user_ids[JONAS])


def _seed_lifter(
    database: Database, lifter: NearbyLifter, demo_user_id: str, start_date: date
) -> str:
    with database.write() as session:
        password_hash = session.get_one(User, demo_user_id).password_hash
        user = find_user_by_email(session, lifter.email) or create_user(
            session, lifter.email, password_hash
        )
        user_id = user.id
        demo_profile = session.get_one(Profile, demo_user_id)
        profile = ProfileRow.model_validate(demo_profile, from_attributes=True).model_copy(
            update={"id": user_id, "display_name": lifter.name}
        )
        save_lifter_stats(session, lifter, user_id)
    today = get_utc_now().astimezone().date()
    workouts = build_lifter_workouts(lifter, user_id, start_date, today)
    push_rows(database, user_id, [profile, *workouts])
    return user_id


def _seed_links(session: Session, demo_user_id: str, user_ids: dict[NearbyLifter, str]) -> None:
    gyms = [(demo_user_id, LISBON, None, "")] + [
        (user_id, lifter.gym, lifter.city_name, lifter.email)
        for lifter, user_id in user_ids.items()
    ]
    for user_id, gym, city_name, contact_line in gyms:
        session.merge(
            PartnerSettings(
                user_id=user_id,
                discoverable=True,
                gym_lat=gym.latitude,
                gym_lng=gym.longitude,
                gym_city_name=city_name,
                contact_line=contact_line,
            )
        )
    request_link(session, user_ids[LENA], demo_user_id)
    request_link(session, demo_user_id, user_ids[TOMAS])
    # Crossed requests make an accepted link.
    request_link(session, demo_user_id, user_ids[MAYA])
    request_link(session, user_ids[MAYA], demo_user_id)


def _seed_crew(session: Session, member_ids: list[str], start_date: date) -> None:
    crew = add_crew(session, member_ids[0], "Dawn Patrol", "Europe/Lisbon")
    for index, user_id in enumerate(member_ids):
        joined_at = get_utc_now() - CREW_AGE + timedelta(minutes=index)
        session.merge(
            CrewMember(crew_id=crew.id, user_id=user_id, joined_at=joined_at, joined_on=start_date)
        )


def _seed_hearts(
    session: Session, demo_user_id: str, crew_mate_ids: list[str], start_date: date
) -> None:
    """Add hearts from `crew_mate_ids` to the crew's workouts that have none."""
    query = select(WorkoutSession).where(
        WorkoutSession.user_id.in_([demo_user_id, *crew_mate_ids]),
        WorkoutSession.status == WorkoutStatus.FINISHED,
        WorkoutSession.date >= start_date,
        ~exists().where(Heart.session_id == WorkoutSession.id),
    )
    for workout in session.scalars(query).all():
        random = Random(workout.started_at_ms)
        started_at = datetime.fromtimestamp(workout.started_at_ms / 1000, UTC)
        created_at = min(started_at + HEART_DELAY, get_utc_now())
        session.add_all(
            Heart(from_id=user_id, session_id=workout.id, created_at=created_at)
            for user_id in crew_mate_ids
            if user_id != workout.user_id and random.random() < HEART_PROBABILITY
        )


def _start_workout(session: Session, user_id: str) -> None:
    now = get_utc_now()
    session.merge(
        WorkoutSession(
            id=derive_id(user_id, "active workout"),
            user_id=user_id,
            status=WorkoutStatus.ACTIVE,
            date=now.date(),
            started_at_ms=int(now.timestamp() * 1000),
        )
    )
