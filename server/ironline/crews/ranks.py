from collections.abc import Mapping


def rank_by_heart_count(heart_counts: Mapping[str, int]) -> dict[str, int]:
    """Return each user id's rank. Ties share a rank, and the next rank is skipped: 1, 1, 3."""
    descending_counts = sorted(heart_counts.values(), reverse=True)
    return {user_id: descending_counts.index(count) + 1 for user_id, count in heart_counts.items()}
