import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from earmark.engine.speech.normalization import read_text
from earmark.engine.speech.syllables import split_syllables
from earmark.engine.speech.tables import load_table
from earmark.engine.speech.transcription import transcribe_text, transcribe_texts

VOWELS = "aa ae ah ao aw ax ay eh er ey ih iy ow oy uh uw"
CONSONANTS = "b ch d dh f g hh jh k l m n ng p r s sh t th v w y z zh"
NOTATION = st.lists(
    st.sampled_from(
        [
            *" " * 8,
            *"()[]|^_²³⁻₂₋ⁿ½√π°%£$=<+-−–/*:.,'!01359aAxmsCIVHO",
            *("1945", "kg", "sin", "Na", "May", "th", "->", "(aq)", "Act", "bn"),
        ]
    ),
    max_size=16,
).map("".join)
TEXTS = st.lists(NOTATION | st.text(max_size=30), min_size=10, max_size=10)


def is_singable(syllables):
    return bool(syllables) and all(
        syllable.vowel in VOWELS.split()
        and set(syllable.onset + syllable.coda) <= set(CONSONANTS.split())
        for syllable in syllables
    )


def format_pronunciation(text, token_index=0):
    word = transcribe_text(text)[token_index].spoken_words[0]
    return " . ".join(
        " ".join((*syllable.onset, syllable.vowel, *syllable.coda)) for syllable in word.syllables
    )


def test_number_and_unit_are_separate_tokens():
    assert [token.text for token in transcribe_text("9.8 m/s²")] == ["9.8", "m/s²"]


def test_words_that_are_read_in_another_order_share_a_token():
    assert [token.text for token in transcribe_text("paid £6.6 billion")] == [
        "paid",
        "£6.6 billion",
    ]


def test_silent_dash_joins_the_previous_token():
    assert [token.text for token in transcribe_text("irony – “wrong”")] == ["irony –", "“wrong”"]


def test_exam_lexicon_overrides_cmudict():
    assert format_pronunciation("cation") == "k ae . t ay . ax n"


def test_plural_of_a_lexicon_word_keeps_its_pronunciation():
    assert format_pronunciation("anions") == "ae . n ay . ax n z"


def test_word_in_no_dictionary_is_predicted():
    assert format_pronunciation("capsid") == "k ae p . s ih d"


def test_predicted_word_takes_the_british_ending():
    assert format_pronunciation("urbanisation").endswith("n ay . z ey . sh ax n")


def test_variable_a_is_the_letter_name():
    assert format_pronunciation("a + b") == "ey"


def test_article_a_is_a_schwa():
    assert format_pronunciation("A catalyst") == "ax"


@pytest.mark.parametrize(
    ("text", "token_index", "expected"),
    [
        ("Gamma is stopped by thick lead", 5, "l eh d"),
        ("Mutations can lead to cancer", 2, "l iy d"),
    ],
)
def test_heteronym_follows_its_part_of_speech(text, token_index, expected):
    assert format_pronunciation(text, token_index) == expected


def test_consonants_start_the_next_syllable_where_english_allows():
    first, second = split_syllables("ih0 k s t r iy1 m")

    assert (first.coda, second.onset) == (("k",), ("s", "t", "r"))


@pytest.mark.parametrize(
    ("name", "column_index"), [("lexicon", 1), ("heteronyms", 1), ("heteronyms", 2)]
)
def test_table_uses_only_the_phones_of_the_voice(name, column_index):
    table = load_table(name, column_index)

    assert [word for word in table if not is_singable(split_syllables(table[word]))] == []


@settings(derandomize=True, deadline=None, max_examples=40)
@given(TEXTS)
def test_any_text_gives_singable_words(texts):
    tokens = [token for tokens in transcribe_texts(texts) for token in tokens]

    assert all(is_singable(word.syllables) for token in tokens for word in token.spoken_words)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(NOTATION | st.text(max_size=30))
def test_no_letter_or_digit_is_skipped(text):
    read_offsets = {
        offset for reading in read_text(text) for offset in range(reading.start, reading.end)
    }

    assert read_offsets >= {
        offset
        for offset, character in enumerate(text)
        if character.isascii() and character.isalnum()
    }
