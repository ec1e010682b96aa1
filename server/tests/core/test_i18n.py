from importlib.resources import files
from string import Formatter

import pytest

from daymark.core.i18n import Language, load_catalog, parse_accept_language

# Its email goes to the operator, always in English.
OPERATOR_CATALOG = "chat"
TRANSLATED_LANGUAGES = [language for language in Language if language != Language.EN]


def load_texts(language):
    """Return the language's texts for users, by `catalog.table.entry`."""
    paths = (files("daymark") / "locales" / language).iterdir()
    catalog_names = {path.name.removesuffix(".toml") for path in paths} - {OPERATOR_CATALOG}
    return {
        f"{catalog_name}.{table_name}.{entry_name}": text
        for catalog_name in catalog_names
        for table_name, table in load_catalog(language, catalog_name).items()
        for entry_name, text in table.items()
    }


def parse_placeholders(text):
    """Return the field names, including those in double braces, which a second pass fills."""
    single_pass_text = text.replace("{{", "{").replace("}}", "}")
    return {name for _, name, _, _ in Formatter().parse(single_pass_text) if name is not None}


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_language_has_the_english_keys(language):
    assert load_texts(language).keys() == load_texts(Language.EN).keys()


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_language_has_the_english_placeholders(language):
    english_texts = load_texts(Language.EN)

    mismatched_keys = [
        key
        for key, text in load_texts(language).items()
        if parse_placeholders(text) != parse_placeholders(english_texts[key])
    ]

    assert mismatched_keys == []


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("ko", Language.KO),
        ("ES-mx,es;q=0.9,en;q=0.8", Language.ES),
        ("fr-FR, ko;q=0.9, en;q=0.8", Language.KO),
        ("kok-IN", Language.EN),
        ("*", Language.EN),
        ("", Language.EN),
    ],
)
def test_accept_language_selects_the_first_supported_language(header, expected_language):
    assert parse_accept_language(header) == expected_language
