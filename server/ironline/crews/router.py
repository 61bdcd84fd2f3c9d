from fastapi import APIRouter

from ironline.auth.dependencies import CurrentUserId
from ironline.crews import membership
from ironline.crews.invite_codes import INVITE_CODE_LENGTH
from ironline.crews.overview import load_crew_detail, load_crew_summary
from ironline.crews.schemas import (
    CreateCrewRequest,
    CrewDetail,
    CrewReference,
    CrewSummary,
    JoinCrewRequest,
    RenameCrewRequest,
)
from ironline.dependencies import DatabaseDep, EventHubDep, RateLimiterDep
from ironline.limits import Limit, describe_limits
from ironline.rate_limits import RateLimit
from ironline.realtime.events import CREW_CHANGED
from ironline.schemas import Id

JOINS_PER_USER = RateLimit("crew join per user", "10/hour")
JOIN_LIMITS = describe_limits(
    Limit("inviteCode", INVITE_CODE_LENGTH, INVITE_CODE_LENGTH),
    Limit("crewMembers", 1, membership.MAX_CREW_MEMBERS),
)

router = APIRouter(prefix="/crews", tags=["crews"])


@router.get("")
def list_crews(user_id: CurrentUserId, database: DatabaseDep) -> list[CrewSummary]:
    with database.read() as session:
        crews = membership.load_crews(session, user_id)
        return [load_crew_summary(session, crew, user_id) for crew in crews]


@router.post("", status_code=201)
def create_crew(
    body: CreateCrewRequest, user_id: CurrentUserId, database: DatabaseDep
) -> CrewReference:
    with database.write() as session:
        crew_id = membership.add_crew(session, user_id, body.name, body.time_zone).id
    return CrewReference(id=crew_id)


@router.post("/join", openapi_extra=JOIN_LIMITS)
def join_crew(
    body: JoinCrewRequest,
    user_id: CurrentUserId,
    database: DatabaseDep,
    hub: EventHubDep,
    rate_limiter: RateLimiterDep,
) -> CrewReference:
    rate_limiter.check(JOINS_PER_USER, user_id)
    with database.write() as session:
        crew_id = membership.join_by_invite_code(session, user_id, body.invite_code).id
        member_ids = membership.load_member_ids(session, crew_id)
    hub.publish(member_ids, CREW_CHANGED)
    return CrewReference(id=crew_id)


@router.get("/{crew_id}")
def get_crew(crew_id: Id, user_id: CurrentUserId, database: DatabaseDep) -> CrewDetail:
    with database.read() as session:
        crew = membership.load_joined_crew(session, crew_id, user_id)
        return load_crew_detail(session, crew, user_id)


@router.patch("/{crew_id}", status_code=204)
def rename_crew(
    crew_id: Id,
    body: RenameCrewRequest,
    user_id: CurrentUserId,
    database: DatabaseDep,
    hub: EventHubDep,
) -> None:
    with database.write() as session:
        membership.load_owned_crew(session, crew_id, user_id).name = body.name
        member_ids = membership.load_member_ids(session, crew_id)
    hub.publish(member_ids, CREW_CHANGED)


@router.post("/{crew_id}/invite-code", status_code=204)
def replace_invite_code(
    crew_id: Id, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> None:
    with database.write() as session:
        crew = membership.load_owned_crew(session, crew_id, user_id)
        crew.invite_code = membership.generate_unused_invite_code(session)
        member_ids = membership.load_member_ids(session, crew_id)
    hub.publish(member_ids, CREW_CHANGED)


@router.delete("/{crew_id}", status_code=204)
def delete_crew(
    crew_id: Id, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> None:
    with database.write() as session:
        member_ids = membership.load_member_ids(session, crew_id)
        session.delete(membership.load_owned_crew(session, crew_id, user_id))
    hub.publish(member_ids, CREW_CHANGED)


@router.delete("/{crew_id}/members/{member_id}", status_code=204)
def remove_crew_member(
    crew_id: Id, member_id: Id, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> None:
    """Leave the crew when `member_id` is the caller. Only the owner can remove someone else."""
    with database.write() as session:
        if member_id == user_id:
            crew = membership.load_joined_crew(session, crew_id, user_id)
        else:
            crew = membership.load_owned_crew(session, crew_id, user_id)
        member_ids = membership.load_member_ids(session, crew_id)
        membership.remove_member(session, crew, member_id)
    hub.publish(member_ids, CREW_CHANGED)
