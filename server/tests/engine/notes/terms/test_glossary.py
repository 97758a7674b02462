import pytest

from earmark.engine.notes.terms.glossary import find_subject_terms, load_glossary, normalize_term


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Red-blood cells", "red blood cell"),
        ("Hooke's law", "Hookes law"),
        ("antibodies", "antibody"),
        ("volcanoes", "volcano"),
        ("taxes", "tax"),
        ("fertilization", "fertilisation"),
        ("hemoglobin", "haemoglobin"),
        ("behavior", "behaviour"),
        ("fiber", "fibre"),
        ("sulphate", "sulfate"),
    ],
)
def test_spellings_of_a_term_share_a_key(first, second):
    assert normalize_term(first) == normalize_term(second)


@pytest.mark.parametrize(("first", "second"), [("four", "for"), ("loss", "los"), ("poet", "pet")])
def test_different_words_keep_different_keys(first, second):
    assert normalize_term(first) != normalize_term(second)


def test_glossary_has_no_stray_separators():
    assert [key for key in load_glossary() if key != key.strip() or "," in key] == []


@pytest.mark.parametrize(
    ("keys", "expected"),
    [(["resistor", "voltage", "diode"], True), (["tsar", "bolshevik", "duma"], False)],
)
def test_common_word_is_a_term_only_in_its_subject(keys, expected):
    assert ("current" in find_subject_terms(keys)) is expected
