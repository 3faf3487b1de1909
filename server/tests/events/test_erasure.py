from roundcall.core.transactions import open_transaction
from roundcall.events.models import EventStatus, Recurrence
from roundcall.events.operations.erasure import erase_user_data, preview_erasure
from tests.support.events import create_draft, list_titles
from tests.support.factories import create_event


@open_transaction()
def erase_user(user):
    erase_user_data(user.id)


def test_event_passes_to_the_earliest_co_organizer(organizer, player, outsider):
    event = create_event(organizer, co_organizers=[player, outsider])

    erase_user(organizer)

    assert (event.owner_id, event.organizer_ids) == (player.id, [player.id, outsider.id])


def test_unfinished_event_without_a_co_organizer_is_cancelled_for_good(organizer):
    event = create_event(organizer, recurrence=Recurrence.WEEKLY)

    erase_user(organizer)

    assert (event.status, event.recurrence) == (EventStatus.CANCELLED, Recurrence.NONE)


def test_drafts_and_templates_are_erased(organizer):
    create_draft(organizer)
    organizer.post("/templates", {"name": "Weekly"})

    erase_user(organizer)

    assert list_titles(organizer, "/account/events", relation="drafts") == []
    assert organizer.get("/templates").json["items"] == []


def test_preview_lists_the_effects(organizer, player):
    shared_event = create_event(organizer, co_organizers=[player])
    upcoming_event = create_event(organizer)
    create_event(organizer, status=EventStatus.COMPLETED)
    create_draft(organizer)

    assert preview_erasure(organizer.id) == {
        "transferred_events": [shared_event],
        "cancelled_events": [upcoming_event],
        "draft_count": 1,
        "template_count": 0,
    }
