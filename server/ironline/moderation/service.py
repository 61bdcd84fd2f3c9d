from sqlalchemy import select
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.crews.membership import load_crew_mate_ids
from ironline.errors import NotFoundError
from ironline.moderation.blocks import load_hidden_user_ids
from ironline.moderation.models import Block, Report
from ironline.moderation.schemas import ReportRequest
from ironline.partners.lifters import load_lifter
from ironline.partners.links import find_link, load_visible_pair
from ironline.partners.models import LinkStatus
from ironline.partners.schemas import LifterName
from ironline.profiles.models import Profile


def check_is_known_user(session: Session, user_id: str, other_id: str) -> None:
    """Raise NotFoundError unless `user_id` can see `other_id` somewhere in the app."""
    is_on_block_list = session.get(Block, (user_id, other_id)) is not None
    crew_mate_ids = load_crew_mate_ids(session, user_id) - load_hidden_user_ids(session, user_id)
    if not is_on_block_list and other_id not in crew_mate_ids:
        load_visible_pair(session, user_id, other_id)


def add_block(session: Session, user_id: str, other_id: str) -> None:
    check_is_known_user(session, user_id, other_id)
    session.merge(Block(blocker_id=user_id, blocked_id=other_id))
    link = find_link(session, user_id, other_id)
    # A declined link stays, or blocking and unblocking would end its waiting period.
    if link is not None and link.status != LinkStatus.DECLINED:
        session.delete(link)


def remove_block(session: Session, user_id: str, other_id: str) -> None:
    block = session.get(Block, (user_id, other_id))
    if block is None:
        raise NotFoundError(f"user {other_id} is not on the caller's block list")
    session.delete(block)


def load_blocked_lifters(session: Session, user_id: str) -> list[LifterName]:
    rows = session.execute(
        select(Profile.id, Profile.display_name)
        .join(Block, Block.blocked_id == Profile.id)
        .where(Block.blocker_id == user_id)
        .order_by(Profile.display_name)
    )
    return [LifterName(user_id=row.id, display_name=row.display_name) for row in rows]


def add_report(session: Session, reporter_id: str, report: ReportRequest) -> None:
    check_is_known_user(session, reporter_id, report.user_id)
    session.add(
        Report(
            reporter_id=reporter_id,
            reported_id=report.user_id,
            reason=report.reason,
            details=report.details,
            created_at=get_utc_now(),
        )
    )


def build_report_email(session: Session, reporter_id: str, report: ReportRequest) -> str:
    reported = load_lifter(session, report.user_id)
    return (
        f"Reporter id: {reporter_id}\n"
        f"Reported id: {reported.user_id}\n"
        f"Reported name: {reported.display_name}\n"
        f"Reported contact line: {reported.contact_line}\n"
        f"Reason: {report.reason}\n\n"
        f"{report.details}\n"
    )
