from collections import deque
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

ItemT = TypeVar("ItemT")


def prefetch_items(items: Iterator[ItemT], item_count: int) -> Iterator[ItemT]:
    """Yields `items` while a thread computes up to `item_count` ahead. No item may be None."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        futures = deque(executor.submit(next, items, None) for _ in range(item_count))
        while (item := futures.popleft().result()) is not None:
            futures.append(executor.submit(next, items, None))
            yield item
