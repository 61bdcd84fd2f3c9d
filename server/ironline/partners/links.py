"""Partner links, and who may see whom as a partner."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.errors import NotFoundError
from ironline.moderation.blocks import load_hidden_user_ids
from ironline.partners.compatibility import calculate_compatibility
from ironline.partners.errors import RequestDeclinedError
from ironline.partners.lifters import (
    Lifter,
    build_partner_summary,
    find_visible_distance,
    load_lifters,
)
from ironline.partners.models import LinkStatus, PartnerLink
from ironline.partners.schemas import LinkState, PartnerLinks, PartnerSummary

DECLINE_WAIT = timedelta(days=30)


@dataclass(frozen=True)
class LifterPair:
    viewer: Lifter
    other: Lifter
    link: PartnerLink | None
    link_state: LinkState


def find_link(session: Session, first_id: str, second_id: str) -> PartnerLink | None:
    return session.scalar(
        select(PartnerLink).where(
            or_(
                and_(PartnerLink.from_id == first_id, PartnerLink.to_id == second_id),
                and_(PartnerLink.from_id == second_id, PartnerLink.to_id == first_id),
            )
        )
    )


def get_link_state(link: PartnerLink | None, viewer_id: str) -> LinkState:
    if link is None:
        return LinkState.NONE
    is_sender = link.from_id == viewer_id
    match link.status:
        case LinkStatus.ACCEPTED:
            return LinkState.ACCEPTED
        case LinkStatus.REQUESTED:
            return LinkState.SENT if is_sender else LinkState.INCOMING
        case LinkStatus.DECLINED:
            must_wait = is_sender and get_utc_now() < link.updated_at + DECLINE_WAIT
            return LinkState.DECLINED if must_wait else LinkState.NONE


def load_open_links(session: Session, user_id: str) -> dict[str, LinkState]:
    """Return the state of each requested or accepted link by the other user's id, newest first."""
    links = session.scalars(
        select(PartnerLink)
        .where(
            or_(PartnerLink.from_id == user_id, PartnerLink.to_id == user_id),
            PartnerLink.status != LinkStatus.DECLINED,
        )
        .order_by(PartnerLink.updated_at.desc())
    )
    return {
        link.to_id if link.from_id == user_id else link.from_id: get_link_state(link, user_id)
        for link in links
    }


def load_accepted_partner_ids(session: Session, user_id: str) -> set[str]:
    states = load_open_links(session, user_id)
    return {other_id for other_id, state in states.items() if state == LinkState.ACCEPTED}


def is_visible(viewer: Lifter, other: Lifter, link_state: LinkState) -> bool:
    if link_state == LinkState.ACCEPTED:
        return True
    if link_state in (LinkState.INCOMING, LinkState.SENT):
        return viewer.is_discoverable and other.is_discoverable
    return find_visible_distance(viewer, other) is not None


def load_visible_pair(session: Session, viewer_id: str, other_id: str) -> LifterPair:
    """Raise the same NotFoundError for an unknown, hidden, distant or blocked `other_id`."""
    lifters = load_lifters(session, {viewer_id, other_id})
    link = find_link(session, viewer_id, other_id)
    link_state = get_link_state(link, viewer_id)
    if (
        len(lifters) < 2
        or other_id in load_hidden_user_ids(session, viewer_id)
        or not is_visible(lifters[viewer_id], lifters[other_id], link_state)
    ):
        raise NotFoundError(f"user {other_id} does not exist or is not visible")
    return LifterPair(lifters[viewer_id], lifters[other_id], link, link_state)


def load_partner_links(session: Session, user_id: str) -> PartnerLinks:
    states = load_open_links(session, user_id)
    lifters = load_lifters(session, {user_id, *states})

    def list_summaries(link_state: LinkState) -> list[PartnerSummary]:
        return [
            build_partner_summary(lifters[user_id], lifters[other_id])
            for other_id, state in states.items()
            if state == link_state and is_visible(lifters[user_id], lifters[other_id], state)
        ]

    return PartnerLinks(
        incoming=list_summaries(LinkState.INCOMING),
        sent=list_summaries(LinkState.SENT),
        accepted=list_summaries(LinkState.ACCEPTED),
    )


def request_link(session: Session, user_id: str, other_id: str) -> LinkState:
    pair = load_visible_pair(session, user_id, other_id)
    match pair.link_state:
        case LinkState.SENT | LinkState.ACCEPTED:
            return pair.link_state
        case LinkState.INCOMING:
            return answer_request(session, user_id, other_id, LinkStatus.ACCEPTED)
        case LinkState.DECLINED:
            raise RequestDeclinedError(
                f"user {other_id} declined a request less than {DECLINE_WAIT.days} days ago",
                days=DECLINE_WAIT.days,
            )
        case LinkState.NONE:
            link = pair.link or PartnerLink()
            link.from_id = user_id
            link.to_id = other_id
            link.status = LinkStatus.REQUESTED
            link.compatibility = calculate_compatibility(pair.viewer.scores, pair.other.scores)
            link.updated_at = get_utc_now()
            session.add(link)
            return LinkState.SENT


def answer_request(session: Session, user_id: str, sender_id: str, answer: LinkStatus) -> LinkState:
    """Accept or decline. Repeating the same answer changes nothing."""
    link = load_visible_pair(session, user_id, sender_id).link
    if link is None or link.to_id != user_id or link.status not in (LinkStatus.REQUESTED, answer):
        raise NotFoundError(f"user {sender_id} has no pending request to the caller")
    if link.status != answer:
        link.status = answer
        link.updated_at = get_utc_now()
    return get_link_state(link, user_id)


def remove_link(session: Session, user_id: str, other_id: str) -> None:
    """Withdraw a sent request or end an accepted link."""
    link = find_link(session, user_id, other_id)
    if get_link_state(link, user_id) not in (LinkState.SENT, LinkState.ACCEPTED):
        raise NotFoundError(f"the caller has no sent or accepted link with user {other_id}")
    session.delete(link)
