"""A process's copies of values that PostgreSQL versions."""

from collections.abc import Callable, Hashable
from threading import Lock
from typing import Generic, TypeVar

from cachetools import LRUCache

Value = TypeVar("Value")


class VersionedCache(Generic[Value]):
    """Holds one version of each key. Past `max_size`, the least recently used keys are evicted."""

    def __init__(self, max_size: int, get_size: Callable[[Value], int]) -> None:
        self.items: LRUCache[Hashable, tuple[Hashable, Value]] = LRUCache(
            max_size, getsizeof=lambda item: get_size(item[1])
        )
        self.lock = Lock()

    def find_value(self, key: Hashable, version: Hashable) -> Value | None:
        with self.lock:
            item = self.items.get(key)
        return item[1] if item and item[0] == version else None

    def store_value(self, key: Hashable, version: Hashable, value: Value) -> None:
        """A value larger than `max_size` is not stored."""
        item = (version, value)
        if self.items.getsizeof(item) <= self.items.maxsize:
            with self.lock:
                self.items[key] = item
