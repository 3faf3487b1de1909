"""Short codes that people read and type."""

import re
import secrets
import unicodedata

# Omits the characters that look alike: 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    """Remove differences of case, character width, spaces and hyphens."""
    return re.sub(r"\W", "", unicodedata.normalize("NFKC", text)).upper()
