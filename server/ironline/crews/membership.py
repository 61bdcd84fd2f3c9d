"""Who belongs to a crew, and every change to that."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.crews.errors import (
    CrewFullError,
    InvalidInviteCodeError,
    OwnerOnlyError,
    TooManyCrewsError,
)
from ironline.crews.invite_codes import generate_invite_code, normalize_invite_code
from ironline.crews.models import Crew, CrewMember, PastCrewMembership
from ironline.errors import NotFoundError
from ironline.partners.lifters import load_lifter

MAX_CREW_MEMBERS = 50
MAX_CREWS_PER_USER = 20


def get_crew_today(crew: Crew) -> date:
    return get_utc_now().astimezone(ZoneInfo(crew.time_zone)).date()


def load_member_ids(session: Session, crew_id: str) -> list[str]:
    """Return the members' user ids, longest-standing first."""
    query = select(CrewMember.user_id).where(CrewMember.crew_id == crew_id)
    return list(session.scalars(query.order_by(CrewMember.joined_at)))


def load_crews(session: Session, user_id: str) -> list[Crew]:
    query = select(Crew).join(CrewMember).where(CrewMember.user_id == user_id)
    return list(session.scalars(query.order_by(CrewMember.joined_at)))


def load_crew_mate_ids(session: Session, user_id: str, joined_by: date = date.max) -> set[str]:
    """Return the other members of the crews that `user_id` had joined by `joined_by`."""
    crew_ids = select(CrewMember.crew_id).where(
        CrewMember.user_id == user_id, CrewMember.joined_on <= joined_by
    )
    member_ids = session.scalars(select(CrewMember.user_id).where(CrewMember.crew_id.in_(crew_ids)))
    return set(member_ids) - {user_id}


def load_joined_crew(session: Session, crew_id: str, user_id: str) -> Crew:
    if session.get(CrewMember, (crew_id, user_id)) is None:
        raise NotFoundError(f"user {user_id} is not a member of crew {crew_id}")
    return session.get_one(Crew, crew_id)


def load_owned_crew(session: Session, crew_id: str, user_id: str) -> Crew:
    crew = load_joined_crew(session, crew_id, user_id)
    if crew.owner_id != user_id:
        raise OwnerOnlyError(f"user {user_id} is not the owner of crew {crew_id}")
    return crew


def generate_unused_invite_code(session: Session) -> str:
    while True:
        invite_code = generate_invite_code()
        if _find_crew_by_code(session, invite_code) is None:
            return invite_code


def add_crew(session: Session, owner_id: str, name: str, time_zone: str) -> Crew:
    crew = Crew(
        name=name,
        invite_code=generate_unused_invite_code(session),
        owner_id=owner_id,
        time_zone=time_zone,
    )
    session.add(crew)
    session.flush()
    _add_member(session, crew, owner_id)
    return crew


def join_by_invite_code(session: Session, user_id: str, invite_code: str) -> Crew:
    """Add `user_id` to the crew. Joining twice changes nothing."""
    crew = _find_crew_by_code(session, normalize_invite_code(invite_code))
    if crew is None:
        raise InvalidInviteCodeError("inviteCode matches no crew")
    member_ids = load_member_ids(session, crew.id)
    if user_id in member_ids:
        return crew
    if len(member_ids) >= MAX_CREW_MEMBERS:
        raise CrewFullError(f"the crew has {MAX_CREW_MEMBERS} members", max=MAX_CREW_MEMBERS)
    _add_member(session, crew, user_id)
    return crew


def remove_member(session: Session, crew: Crew, user_id: str) -> None:
    """Remove `user_id`, passing ownership on if needed. The last member deletes the crew."""
    member = session.get(CrewMember, (crew.id, user_id))
    if member is None:
        raise NotFoundError(f"user {user_id} is not a member of crew {crew.id}")
    remaining_ids = [
        member_id for member_id in load_member_ids(session, crew.id) if member_id != user_id
    ]
    if not remaining_ids:
        session.delete(crew)
        return
    if crew.owner_id == user_id:
        crew.owner_id = remaining_ids[0]
    session.add(
        PastCrewMembership(
            crew_id=crew.id,
            user_id=user_id,
            joined_on=member.joined_on,
            left_on=get_crew_today(crew),
        )
    )
    session.delete(member)


def leave_all_crews(session: Session, user_id: str) -> None:
    """Hand over the user's crews, which deleting the account would otherwise delete too."""
    for crew in load_crews(session, user_id):
        remove_member(session, crew, user_id)
    session.flush()


def _find_crew_by_code(session: Session, invite_code: str) -> Crew | None:
    return session.scalar(select(Crew).where(Crew.invite_code == invite_code))


def _add_member(session: Session, crew: Crew, user_id: str) -> None:
    # Members are shown by name, so this raises for a user without a profile.
    load_lifter(session, user_id)
    if len(load_crews(session, user_id)) >= MAX_CREWS_PER_USER:
        raise TooManyCrewsError(
            f"user {user_id} is in {MAX_CREWS_PER_USER} crews", max=MAX_CREWS_PER_USER
        )
    session.add(
        CrewMember(
            crew_id=crew.id,
            user_id=user_id,
            joined_at=get_utc_now(),
            joined_on=get_crew_today(crew),
        )
    )
    session.flush()
