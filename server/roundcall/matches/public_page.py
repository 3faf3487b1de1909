"""The page that shows an event's bracket or standings to anyone with its link."""

import gzip
import json
from collections.abc import Sequence
from functools import lru_cache, partial
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from flask import Response, render_template, request

from roundcall.core.database import db
from roundcall.core.translations import translate_text
from roundcall.events.models import Event
from roundcall.events.sharing import describe_shared_event, get_page_language
from roundcall.matches.models import Bracket
from roundcall.matches.operations.bracket_reads import fetch_revisions, get_serialized_bracket
from roundcall.matches.operations.lists import list_placings
from roundcall.matches.page_layout import arrange_bracket
from roundcall.matches.responses import send_revalidated
from roundcall.matches.storage import list_brackets

GROUPS_PER_TAB = 8
MAX_CACHED_PAGE_COUNT = 32
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; script-src 'self'; "
        "connect-src 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}


class PageKey(NamedTuple):
    """Everything that the page's content depends on."""

    event_id: UUID
    event_version: int
    event_status: str
    revisions: tuple[int, ...]
    language: str
    tab_index: int
    shows_all_rounds: bool

    @property
    def etag(self) -> str:
        return sha256(repr(self).encode()).hexdigest()[:20]


def render_results_page(event: Event) -> Response:
    """Respond with the page. The caller has checked `event.has_public_results`."""
    brackets = list_brackets(event.id)
    key = PageKey(
        event.id,
        event.version,
        event.current_status,
        tuple(bracket.revision for bracket in brackets),
        get_page_language(),
        select_tab_index(brackets),
        request.args.get("rounds") == "all",
    )
    response = send_revalidated(key.etag, "text/html; charset=utf-8", render_gzipped_page(key))
    response.headers.update(PAGE_HEADERS)
    response.vary.add("Accept-Language")
    return response


def split_tabs(brackets: Sequence[Bracket]) -> list[list[Bracket]]:
    groups = [bracket for bracket in brackets if bracket.kind != "playoff"]
    tabs = [
        groups[start : start + GROUPS_PER_TAB] for start in range(0, len(groups), GROUPS_PER_TAB)
    ]
    return tabs + [[bracket] for bracket in brackets if bracket.kind == "playoff"]


def select_tab_index(brackets: Sequence[Bracket]) -> int:
    """Return the requested tab, or else the first unfinished one, so that a TV follows play."""
    tabs = split_tabs(brackets)
    requested_index = request.args.get("tab", default=-1, type=int)
    if 0 <= requested_index < len(tabs):
        return requested_index
    unfinished_indexes = (
        index for index, tab in enumerate(tabs) if not all(bracket.is_finished for bracket in tab)
    )
    return next(unfinished_indexes, len(tabs) - 1)


@lru_cache(MAX_CACHED_PAGE_COUNT)
def render_gzipped_page(key: PageKey) -> bytes:
    share = describe_shared_event(db.session.get_one(Event, key.event_id), key.language)
    tabs = split_tabs(list_brackets(key.event_id))
    tab_names = [(tab[0].kind, tab[0].name, tab[-1].name) for tab in tabs]
    bracket_ids = [bracket.id for bracket in tabs[key.tab_index]] if tabs else []
    revisions = fetch_revisions(key.event_id)
    bodies = [
        gzip.decompress(get_serialized_bracket(key.event_id, bracket_id, revisions).gzipped_body)
        for bracket_id in bracket_ids
    ]
    layouts = [arrange_bracket(json.loads(body), key.shows_all_rounds) for body in bodies]
    winners = [item["competitor"] for item in list_placings(key.event_id) if item["placing"] == 1]
    body = render_template(
        "matches/results_page.html",
        page=key,
        share=share,
        tab_names=tab_names,
        layouts=layouts,
        champion=winners[0] if len(winners) == 1 else None,
        translate=partial(translate_text, key.language),
    ).encode()
    return gzip.compress(body, compresslevel=4)
