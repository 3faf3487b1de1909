import pytest

from roundcall.core.versioned_cache import VersionedCache


@pytest.fixture
def cache():
    return VersionedCache(max_size=6, get_size=len)


def test_value_is_found_at_its_version(cache):
    cache.store_value("key", 1, "abc")

    assert cache.find_value("key", 1) == "abc"


def test_value_is_not_found_at_another_version(cache):
    cache.store_value("key", 1, "abc")

    assert cache.find_value("key", 2) is None


def test_least_recently_used_value_is_evicted(cache):
    cache.store_value("first", 1, "abc")
    cache.store_value("second", 1, "def")
    cache.find_value("first", 1)

    cache.store_value("third", 1, "ghi")

    assert [cache.find_value(key, 1) for key in ("first", "second")] == ["abc", None]


def test_value_over_the_size_limit_is_not_stored(cache):
    cache.store_value("key", 1, "abcdefg")

    assert cache.find_value("key", 1) is None
