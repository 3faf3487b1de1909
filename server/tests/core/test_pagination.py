import pytest
from sqlalchemy import select

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.errors import InvalidInputError
from roundcall.core.pagination import fetch_page

SORT_COLUMNS = (User.created_at, User.id)


@pytest.mark.parametrize("is_descending", [False, True])
def test_pages_hold_each_row_once_when_sort_values_repeat(create_user, is_descending):
    created_at = get_current_time()
    user_ids = [create_user(created_at=created_at).id for _ in range(4)]

    first_page = fetch_page(select(User), SORT_COLUMNS, {"limit": 2}, is_descending=is_descending)
    last_page = fetch_page(
        select(User),
        SORT_COLUMNS,
        {"limit": 2, "cursor": first_page.next_cursor},
        is_descending=is_descending,
    )

    paged_ids = [user.id for user in [*first_page.items, *last_page.items]]
    assert (paged_ids, last_page.next_cursor) == (sorted(user_ids, reverse=is_descending), None)


def test_altered_cursor_is_refused(app):
    with pytest.raises(InvalidInputError, match="cursor"):
        fetch_page(select(User), SORT_COLUMNS, {"limit": 2, "cursor": "altered"})
