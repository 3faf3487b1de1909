from roundcall.events.operations import templates
from tests.support.entries import get_error
from tests.support.events import build_event_body, create_draft


def save_template(client, **fields):
    return client.post("/templates", build_event_body(**{"name": "Weekly", **fields}))


def test_template_stores_offsets_in_place_of_dates(organizer):
    template = save_template(
        organizer,
        startAt="2027-03-07T19:00:00Z",
        endAt="2027-03-07T22:00:00Z",
        checkInOpensAt="2027-03-07T18:30:00Z",
    ).json

    assert (template["endOffsetMinutes"], template["checkInOffsetMinutes"]) == (180, -30)
    assert "startAt" not in template["snapshot"]


def test_snapshot_creates_an_equal_event(organizer):
    save_template(organizer, format="league", conditions={"region": "EU"})
    (template,) = organizer.get("/templates").json["items"]

    draft = organizer.post("/events", {**template["snapshot"], "templateId": template["id"]}).json

    assert (draft["format"], draft["conditions"]["region"]) == ("league", "EU")
    assert draft["templateId"] == template["id"]


def test_template_keeps_no_password(organizer):
    assert "sesame" not in save_template(organizer, visibility="invite", password="sesame").text


def test_taken_name_is_refused(organizer):
    save_template(organizer)

    assert get_error(save_template(organizer)) == (409, "template_name_taken")


def test_template_is_replaced_on_request(organizer):
    save_template(organizer)

    save_template(organizer, rules="No items", shouldReplace=True)

    (template,) = organizer.get("/templates").json["items"]
    assert template["snapshot"]["rules"] == "No items"


def test_template_count_is_limited(organizer, monkeypatch):
    monkeypatch.setattr(templates, "MAX_TEMPLATE_COUNT", 1)
    save_template(organizer)

    assert get_error(save_template(organizer, name="Monthly")) == (409, "too_many_templates")


def test_template_is_private(organizer, outsider):
    template_id = save_template(organizer).json["id"]

    assert outsider.get(f"/templates/{template_id}").status_code == 404
    assert outsider.post("/events", {"templateId": template_id}).status_code == 404


def test_deleting_a_template_keeps_its_events(organizer):
    template_id = save_template(organizer).json["id"]
    draft = create_draft(organizer, templateId=template_id)

    organizer.delete(f"/templates/{template_id}")

    assert organizer.get(f"/events/{draft['id']}").json["templateId"] is None
