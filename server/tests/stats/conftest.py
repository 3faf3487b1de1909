import pytest


@pytest.fixture
def opponent(create_user):
    return create_user("Opponent")
