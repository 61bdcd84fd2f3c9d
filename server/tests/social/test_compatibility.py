from ironline.partners.compatibility import calculate_compatibility

THREE_GROUPS = {"legs": (100.0, "high"), "back": (80.0, "high"), "chest": (60.0, "high")}


def test_identical_scores_are_100_percent():
    assert calculate_compatibility(THREE_GROUPS, THREE_GROUPS) == 100


def test_similarity_is_relative_to_the_larger_weight():
    halved = {"legs": (50.0, "high"), "back": (40.0, "high"), "chest": (30.0, "high")}

    assert calculate_compatibility(THREE_GROUPS, halved) == 50


def test_group_missing_on_one_side_is_skipped():
    assert calculate_compatibility(THREE_GROUPS, THREE_GROUPS | {"arms": (5.0, "high")}) == 100


def test_lower_confidence_of_the_two_weights_each_group():
    first = {"legs": (100.0, "high"), "back": (100.0, "medium"), "chest": (100.0, "high")}
    second = {"legs": (100.0, "high"), "back": (50.0, "high"), "chest": (20.0, "low")}

    # (1 * 1 + 0.6 * 0.5 + 0.3 * 0.2) / 1.9
    assert calculate_compatibility(first, second) == 72


def test_two_shared_groups_have_no_compatibility():
    other = {"legs": (100.0, "high"), "back": (80.0, "high"), "arms": (20.0, "high")}

    assert calculate_compatibility(THREE_GROUPS, other) is None


def test_half_a_percent_rounds_up():
    other = {"legs": (62.5, "high"), "back": (50.0, "high"), "chest": (37.5, "high")}

    assert calculate_compatibility(THREE_GROUPS, other) == 63
