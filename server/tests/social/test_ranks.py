from ironline.crews.ranks import rank_by_heart_count


def test_ties_share_a_rank_and_skip_the_next():
    ranks = rank_by_heart_count({"ana": 2, "ben": 5, "cy": 5, "dee": 0})

    assert ranks == {"ben": 1, "cy": 1, "ana": 3, "dee": 4}
