"""Clients that reach a running server over HTTP, as the app does."""

import re
import secrets
import threading
from functools import partialmethod

import requests

from tests.support.events import build_event_body
from tests.support.matches import get_expectation
from tests.support.network import wait_until

REQUEST_TIMEOUT_SECONDS = 60
SEND_INTERVAL_SECONDS = 0.05


class HttpUser:
    """A new user, signed in with an emailed code."""

    def __init__(self, url, smtp_server):
        self.url = url
        self.email = f"{secrets.token_hex(4)}@example.com"
        self.access_token = None
        self.fetch_json("POST", "/auth/email", {"email": self.email})
        code = re.search(r"\d{6}", smtp_server.list_subjects(self.email)[0]).group()
        tokens = self.fetch_json("POST", "/auth/email", {"email": self.email, "code": code})
        self.access_token = tokens["accessToken"]
        self.fetch_json("PATCH", "/account", {"displayName": "Mika"})

    def send_request(self, method, path, json=None, **options):
        return requests.request(
            method,
            self.url + path,
            json=json,
            headers={"Authorization": f"Bearer {self.access_token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            **options,
        )

    def fetch_json(self, method, path, json=None):
        response = self.send_request(method, path, json)
        assert response.ok, response.text
        return response.json() if response.content else None

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")


def publish_league(organizer):
    """Return the path of a new event."""
    settings = build_event_body(title="Friday League", format="league")
    path = f"/events/{organizer.fetch_json('POST', '/events', settings)['id']}"
    organizer.fetch_json("POST", f"{path}/publish")
    return path


def create_match(organizer):
    """Return one match of a new league."""
    path = publish_league(organizer)
    organizer.fetch_json("POST", f"{path}/guests", {"displayNames": ["Ada", "Bo", "Cy", "Di"]})
    return organizer.fetch_json("POST", f"{path}/bracket", {})["matches"][0]


def fetch_logged_scores(organizer, match):
    """Return `scoreA` of every result that the server applied to `match`, oldest first."""
    scores, cursor = [], ""
    while cursor is not None:
        page = organizer.fetch_json("GET", f"/matches/{match['id']}/log?cursor={cursor}")
        scores += [item["scoreA"] for item in page["items"]]
        cursor = page["nextCursor"]
    return scores[::-1]


class ScoreSender:
    """Keeps changing the score of `match`. Like the app, it repeats a write until it gets 200."""

    def __init__(self, organizer, match):
        self.organizer = organizer
        self.match = match
        self.acknowledged_scores = []
        self.error_codes = set()
        self.stop_signal = threading.Event()
        self.thread = threading.Thread(target=self.send_scores)

    def send_next_score(self):
        score = len(self.acknowledged_scores) % 999 + 1
        body = {"scoreA": score, "scoreB": 0, **get_expectation(self.match)}
        try:
            response = self.organizer.put(f"/matches/{self.match['id']}", body)
        except requests.RequestException:
            self.error_codes.add("no_response")
            return
        if response.ok:
            self.match = response.json()
            self.acknowledged_scores.append(score)
        else:
            self.error_codes.add(response.json()["code"])

    def send_scores(self):
        while not self.stop_signal.wait(SEND_INTERVAL_SECONDS):
            self.send_next_score()

    def wait_for_acknowledgements(self):
        """Return once a score that was sent after this call has been acknowledged."""
        expected_count = len(self.acknowledged_scores) + 2
        wait_until(lambda: len(self.acknowledged_scores) >= expected_count, REQUEST_TIMEOUT_SECONDS)

    def stop(self):
        self.stop_signal.set()
        self.thread.join()

    def assert_each_score_applied_once(self):
        self.wait_for_acknowledgements()
        self.stop()
        assert fetch_logged_scores(self.organizer, self.match) == self.acknowledged_scores
