import json
from string import Formatter

import pytest

from roundcall.core.translations import LOCALE_DIRECTORY, Language


def read_parameter_names(language):
    """Map each (namespace, key) of `language` to the parameters that its text uses."""
    return {
        (path.stem, key): {name for _, name, _, _ in Formatter().parse(text) if name}
        for path in (LOCALE_DIRECTORY / language).glob("*.json")
        for key, text in json.loads(path.read_bytes()).items()
    }


@pytest.mark.parametrize("language", [Language.JAPANESE, Language.SPANISH])
def test_language_has_the_keys_and_parameters_of_english(language):
    assert read_parameter_names(language) == read_parameter_names(Language.ENGLISH)
