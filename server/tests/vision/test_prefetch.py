import pytest

from ironline.vision.prefetch import prefetch_items


def test_items_keep_their_order():
    assert list(prefetch_items(iter([0, 1, 2, 3, 4]), item_count=2)) == [0, 1, 2, 3, 4]


def test_error_of_the_source_reaches_the_consumer():
    with pytest.raises(ZeroDivisionError):
        list(prefetch_items((1 / divisor for divisor in [1, 0]), item_count=2))
