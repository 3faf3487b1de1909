import re
import unicodedata

LATIN_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")


def normalize_search_text(text: str) -> str:
    """Remove differences of case, character width, accents and spacing.

    Japanese voicing marks stay, because they make a different letter.
    """
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    unaccented_text = unicodedata.normalize("NFC", LATIN_ACCENT_PATTERN.sub("", decomposed_text))
    return " ".join(unaccented_text.split())
