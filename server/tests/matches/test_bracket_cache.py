"""A process's cached bracket follows the changes that do not come from a score."""

import pytest

from roundcall.core.database import db
from roundcall.entries.models import EntryStatus
from roundcall.matches.loading import fetch_loaded_bracket, load_bracket
from roundcall.matches.storage import list_brackets
from tests.support.entries import set_status
from tests.support.factories import create_entry
from tests.support.matches import Tournament


def disqualify_competitor(tournament, player):
    tournament.set_competitor_status(3, "disqualified")


def replace_competitor(tournament, player):
    set_status(tournament.organizer, tournament.entry_ids[2], "removed")


def delete_account(tournament, player):
    player.delete("/account")


def generate_again(tournament, player):
    tournament.generate(seedOrder="random")


@pytest.mark.parametrize("event_format", ["double_elim", "league"])
@pytest.mark.parametrize(
    "apply_change", [disqualify_competitor, replace_competitor, delete_account, generate_again]
)
def test_loaded_bracket_equals_its_rows(organizer, player, outsider, event_format, apply_change):
    tournament = Tournament(organizer, 5, event_format, players=[player], max_participants=5)
    create_entry(tournament.event, outsider, status=EntryStatus.WAITLISTED)
    tournament.split_groups(1)
    tournament.generate()
    state_before = load_bracket(list_brackets(tournament.event.id)[0])

    apply_change(tournament, player)

    db.session.expire_all()
    [bracket] = list_brackets(tournament.event.id)
    assert state_before != load_bracket(bracket) == fetch_loaded_bracket(bracket)
