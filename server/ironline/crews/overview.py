"""Builds a crew's streak, member status and leaderboards as one member sees them."""

from collections.abc import Sequence
from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from ironline.crews.activity import load_streak_status, load_training_user_ids
from ironline.crews.membership import get_crew_today, load_member_ids
from ironline.crews.models import Crew, CrewMember
from ironline.crews.ranks import rank_by_heart_count
from ironline.crews.schemas import CrewDetail, CrewMemberStatus, CrewSummary, LeaderboardEntry
from ironline.crews.streak import get_week_start
from ironline.feed.models import Heart
from ironline.feed.visibility import build_crew_workout_condition
from ironline.moderation.blocks import load_hidden_user_ids
from ironline.profiles.models import Profile
from ironline.workouts.models import WorkoutSession


def load_crew_summary(session: Session, crew: Crew, viewer_id: str) -> CrewSummary:
    streak = load_streak_status(session, crew)
    members = session.execute(
        select(Profile.id, Profile.display_name)
        .join(CrewMember, CrewMember.user_id == Profile.id)
        .where(
            CrewMember.crew_id == crew.id,
            CrewMember.user_id.not_in(load_hidden_user_ids(session, viewer_id)),
        )
        .order_by(CrewMember.joined_at)
    ).all()
    training_ids = load_training_user_ids(session, [member.id for member in members])
    return CrewSummary(
        id=crew.id,
        name=crew.name,
        streak_week_count=streak.week_count,
        members=[
            CrewMemberStatus(
                user_id=member.id,
                display_name=member.display_name,
                has_trained_this_week=member.id in streak.trained_user_ids,
                is_training_now=member.id in training_ids,
            )
            for member in members
        ],
    )


def load_crew_detail(session: Session, crew: Crew, viewer_id: str) -> CrewDetail:
    summary = load_crew_summary(session, crew, viewer_id)
    visible_ids = {member.user_id for member in summary.members}
    hidden_ids = sorted(set(load_member_ids(session, crew.id)) - visible_ids)
    week_start_time = datetime.combine(
        get_week_start(get_crew_today(crew)), time.min, ZoneInfo(crew.time_zone)
    )
    return CrewDetail(
        **dict(summary),
        invite_code=crew.invite_code,
        owner_id=crew.owner_id if crew.owner_id in visible_ids else None,
        hidden_member_ids=hidden_ids if viewer_id == crew.owner_id else [],
        weekly_leaderboard=_load_leaderboard(session, crew.id, summary.members, week_start_time),
        all_time_leaderboard=_load_leaderboard(session, crew.id, summary.members, None),
    )


def _load_leaderboard(
    session: Session, crew_id: str, members: Sequence[CrewMemberStatus], since: datetime | None
) -> list[LeaderboardEntry]:
    # A join, because with IN the database probes the heart index once per workout and member.
    giver = aliased(CrewMember)
    query = (
        select(WorkoutSession.user_id, func.count())
        .join(Heart, Heart.session_id == WorkoutSession.id)
        .join(giver, (giver.crew_id == crew_id) & (giver.user_id == Heart.from_id))
        .where(build_crew_workout_condition(crew_id))
        .group_by(WorkoutSession.user_id)
    )
    if since is not None:
        query = query.where(Heart.created_at >= since)
    received_counts = dict(session.execute(query).all())
    heart_counts = {member.user_id: received_counts.get(member.user_id, 0) for member in members}
    ranks = rank_by_heart_count(heart_counts)
    return [
        LeaderboardEntry(
            user_id=member.user_id,
            display_name=member.display_name,
            rank=ranks[member.user_id],
            heart_count=heart_counts[member.user_id],
        )
        for member in sorted(members, key=lambda member: ranks[member.user_id])
    ]
