import gzip
import json

GZIP_HEADERS = {"Accept-Encoding": "gzip"}


def test_large_json_response_is_compressed(player):
    response = player.get("/catalog", headers=GZIP_HEADERS)

    assert json.loads(gzip.decompress(response.data)) == player.get("/catalog").json


def test_small_json_response_is_not_compressed(anonymous):
    response = anonymous.get("/health", headers=GZIP_HEADERS)

    assert response.json == {"status": "ok"}
