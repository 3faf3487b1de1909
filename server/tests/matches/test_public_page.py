import pytest

from tests.support.matches import Tournament


def create_public_tournament(organizer, entrant_count, event_format="single_elim", **options):
    return Tournament(organizer, entrant_count, event_format, has_public_results=True, **options)


@pytest.fixture
def get_page(anonymous):
    def request_page(tournament, query="", **headers):
        return anonymous.get(f"/e/{tournament.event.id}{query}", headers=headers)

    return request_page


def test_names_are_not_public_by_default(organizer, get_page):
    assert "Guest 1" not in get_page(Tournament(organizer, 4).generate()).text


@pytest.mark.parametrize("language", ["en", "ja", "es"])
@pytest.mark.parametrize("event_format", ["single_elim", "double_elim", "league", "swiss"])
def test_page_lists_every_competitor(organizer, get_page, event_format, language):
    tournament = create_public_tournament(organizer, 5, event_format).generate()

    page = get_page(tournament, **{"Accept-Language": language}).text

    assert all(f"Guest {seed}<" in page for seed in range(1, 6))


def test_page_shows_no_user_or_entry_id(organizer, player, get_page):
    tournament = create_public_tournament(organizer, 2, players=[player]).generate()

    page = get_page(tournament).text

    assert str(player.id) not in page
    assert tournament.entry_ids[0] not in page


def test_page_before_generation_says_that_there_are_no_matches(organizer, get_page):
    assert "No matches yet" in get_page(create_public_tournament(organizer, 2)).text


def test_page_changes_its_etag_only_with_its_content(organizer, get_page):
    tournament = create_public_tournament(organizer, 4).generate()
    headers = {"If-None-Match": get_page(tournament).headers["ETag"]}
    status_before_result = get_page(tournament, **headers).status_code

    tournament.save_score(1, 2, 0)

    assert (status_before_result, get_page(tournament, **headers).status_code) == (304, 200)


def test_page_follows_play_from_the_groups_to_the_playoff(organizer, get_page):
    tournament = create_public_tournament(organizer, 4, "league").generate(advanceCount=2)
    assert "<table>" in get_page(tournament).text

    for match in tournament.list_matches("state=ready"):
        tournament.play_match(match)

    assert "<table>" not in get_page(tournament).text


def test_large_finished_round_is_shown_on_request_only(organizer, get_page):
    tournament = create_public_tournament(organizer, 17).generate()
    tournament.save_score(2, 2, 0)

    assert "Guest 17" not in get_page(tournament).text
    assert "Guest 17" in get_page(tournament, "?rounds=all").text


def test_large_round_in_progress_lists_its_pairings_without_byes(organizer, get_page):
    page = get_page(create_public_tournament(organizer, 17).generate()).text

    assert "Guest 17" in page
    assert "Bye" not in page


def test_rounds_that_nobody_has_reached_are_left_out_of_a_large_tree(organizer, get_page):
    page = get_page(create_public_tournament(organizer, 32).generate()).text

    assert "Guest 32" in page
    assert "Final" not in page


def test_asset_route_serves_nothing_outside_its_directory(anonymous):
    assert anonymous.get("/static/results_page.js").status_code == 200
    assert anonymous.get("/static/../application.py").status_code == 404
