from sqlalchemy import select, union
from sqlalchemy.orm import Session

from ironline.moderation.models import Block


def load_hidden_user_ids(session: Session, user_id: str) -> set[str]:
    """Return the users whom `user_id` has blocked or is blocked by."""
    return set(
        session.scalars(
            union(
                select(Block.blocked_id).where(Block.blocker_id == user_id),
                select(Block.blocker_id).where(Block.blocked_id == user_id),
            )
        )
    )
