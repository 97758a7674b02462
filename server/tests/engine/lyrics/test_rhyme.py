from earmark.engine.lyrics.lines import build_line
from earmark.engine.lyrics.rhyme import score_couplets


def score_texts(first, second):
    return score_couplets([build_line(first), build_line(second)])


def test_perfect_rhyme_beats_a_shared_vowel_which_beats_none():
    assert (
        score_texts("light", "night") > score_texts("light", "time") > score_texts("light", "sun")
    )


def test_rhyme_is_judged_on_the_spoken_form():
    assert score_texts("in 1945", "alive") == score_texts("five", "alive")


def test_word_does_not_rhyme_with_its_plural():
    assert score_texts("one cell", "two cells") == 0
