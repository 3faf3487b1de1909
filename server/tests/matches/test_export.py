import csv
from urllib.parse import urlsplit

from tests.support.matches import Tournament


def create_download_path(tournament):
    return urlsplit(tournament.organizer.post(f"{tournament.path}/results/export").json["url"]).path


def download_rows(tournament, client):
    text = client.get(create_download_path(tournament)).data.decode("utf-8-sig")
    return list(csv.DictReader(text.splitlines()))


def test_export_lists_matches_without_byes(organizer, anonymous):
    rows = download_rows(Tournament(organizer, 3).generate().play_all(), anonymous)

    assert [(row["Side A"], row["Score B"], row["Winner"], row["Placing B"]) for row in rows] == [
        ("Guest 2", "0", "Guest 2", "3"),
        ("Guest 1", "0", "Guest 1", "2"),
    ]


def test_export_uses_the_organizers_language(anonymous, create_user):
    tournament = Tournament(create_user(language="es"), 2).generate()

    assert download_rows(tournament, anonymous)[0]["Estado"] == "Programada"


def test_formula_in_a_name_stays_text(organizer, anonymous, create_user):
    tournament = Tournament(organizer, 2, players=[create_user("=1+1")]).generate()

    assert download_rows(tournament, anonymous)[0]["Side A"] == "'=1+1"


def test_link_stops_working_when_the_event_is_deleted(organizer, anonymous):
    tournament = Tournament(organizer, 2).generate()
    path = create_download_path(tournament)

    organizer.delete(tournament.path)

    assert anonymous.get(path).status_code == 404
