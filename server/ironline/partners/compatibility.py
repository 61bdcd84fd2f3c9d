import math
from collections.abc import Mapping

CONFIDENCE_WEIGHTS = {"high": 1.0, "medium": 0.6, "low": 0.3}
MIN_SHARED_GROUPS = 3

# The mean working weight in kilograms (above 0) and the confidence of each group that has data.
ScoresByGroup = Mapping[str, tuple[float, str]]


def calculate_compatibility(first: ScoresByGroup, second: ScoresByGroup) -> int | None:
    """Return the percentage, or None when fewer than MIN_SHARED_GROUPS groups have data in both."""
    shared_groups = first.keys() & second.keys()
    if len(shared_groups) < MIN_SHARED_GROUPS:
        return None

    weighted_similarity = 0.0
    total_weight = 0.0
    # Sorted, because floating-point addition in set order could round differently per process.
    for group in sorted(shared_groups):
        first_kg, first_confidence = first[group]
        second_kg, second_confidence = second[group]
        weight = min(CONFIDENCE_WEIGHTS[first_confidence], CONFIDENCE_WEIGHTS[second_confidence])
        weighted_similarity += weight * (1 - abs(first_kg - second_kg) / max(first_kg, second_kg))
        total_weight += weight
    # round() would send 62.5 to the even 62.
    return math.floor(100 * weighted_similarity / total_weight + 0.5)
