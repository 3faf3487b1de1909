"""Substring search on a GIN index of unigrams and bigrams.

pg_trgm cannot index a query of one or two characters, which is a whole word in Japanese.
"""

from typing import Any

from roundcall.core.text import normalize_search_text

KATAKANA_BY_HIRAGANA = {
    code: code + ord("ァ") - ord("ぁ") for code in range(ord("ぁ"), ord("ゖ") + 1)
}


def split_search_words(text: str) -> list[str]:
    return normalize_search_text(text).translate(KATAKANA_BY_HIRAGANA).split()


def list_bigrams(word: str) -> list[str]:
    return [word[index : index + 2] for index in range(len(word) - 1)]


def list_query_ngrams(words: list[str]) -> list[str]:
    """Return n-grams that the `search_ngrams` of every event that matches `words` contains.

    Every second bigram is omitted: it costs an index lookup and excludes few more events.
    """
    return sorted({ngram for word in words for ngram in [*list_bigrams(word)[::2], word[-2:]]})


def build_search_columns(title: str, game_title: str) -> dict[str, Any]:
    words = split_search_words(f"{title} {game_title}")
    return {
        "search_text": " ".join(words),
        "search_ngrams": sorted(
            {ngram for word in words for ngram in [*word, *list_bigrams(word)]}
        ),
    }
