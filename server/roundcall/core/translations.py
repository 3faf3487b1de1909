"""Text that the server itself shows to users: email and web pages."""

import json
from enum import StrEnum
from functools import cache
from pathlib import Path

LOCALE_DIRECTORY = Path(__file__).parent.parent / "locales"


class Language(StrEnum):
    ENGLISH = "en"
    JAPANESE = "ja"
    SPANISH = "es"


@cache
def load_catalog(language: str, namespace: str) -> dict[str, str]:
    catalog: dict[str, str] = json.loads(
        (LOCALE_DIRECTORY / language / f"{namespace}.json").read_bytes()
    )
    return catalog


def translate_text(language: str, key: str, **parameters: object) -> str:
    """Format the text of `key` ("namespace.name") from locales/<language>/<namespace>.json."""
    namespace, name = key.split(".", maxsplit=1)
    return load_catalog(language, namespace)[name].format(**parameters)
