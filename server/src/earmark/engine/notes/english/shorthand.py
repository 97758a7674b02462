"""Student shorthand and keyboard symbols in their display form."""

import csv
from functools import cache, lru_cache
from pathlib import Path

import regex

from earmark.engine.notes.english.arrows import reword_arrows
from earmark.engine.notes.english.lexicon import (
    LINE_CACHE_SIZE,
    is_common_word,
)
from earmark.engine.notes.english.trend_arrows import expand_trend_arrows
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.latex import format_script

SHORTHAND_PATH = Path(__file__).with_name("shorthand.tsv")
MIN_SHOUTED_WORD_LENGTH = 6  # Shorter words in capitals are often acronyms or mnemonics.
MIN_SHOUTED_WORD_COUNT = 4
INTERJECTIONS = WordList("interjections")
STRESSED_WORDS = WordList("auxiliaries", "leading_adverbs")

# "n" and "cos" are also mathematics, where these words stand beside them.
AND_PATTERN = (
    r"(?<=\p{L}{4} )n(?= \p{Ll}{3})"
    r"(?<!\b(?:where|when|find|each|with|than|number|size|term|power|value|integer|index|order"
    r"|length|degree|level|times|minus|plus|over|large|small|first|last|base) n)"
    r"(?! (?:and|are|must|equals|times|minus|plus|over|squared|from|for|type|instead|\w+s)\b)"
    r"(?<![=<>−+^].*)(?!.*(?:[=<>−+^]|\bn\b))"
)
BECAUSE_PATTERN = (
    r"(?<=\p{L}{3} )(?<!\b(?:sin|and|the|use|for) )cos"
    r"(?= \p{Ll}{3})(?! (?:rule|graph|and|wave|theta|function|curve|gives|has|for)\b)"
)
SYMBOL_REPLACEMENTS = tuple(
    (regex.compile(pattern), replacement)
    for pattern, replacement in (
        (r" ?(?:<=+>|⇄|⇋) ?", " ⇌ "),
        (r" ?<-+> ?", " ↔ "),
        (r"(?<=\S) [−-] >(?= )", " →"),
        (r"(?<=\S) < = >(?= )", " ⇌"),
        (r"(?<=\S) ([<>]) =(?= )", r" \1="),
        (r" ?(?:[-–—−=]{1,4}>|[→⇒⟹]) ?", " → "),
        (r"(?<=\p{L}{3} )-(?=(?:1[0-9]|20)\d\d [-–] )", "- "),
        (r"<=", "≤"),
        (r">=", "≥"),
        (r" != |=/=", " ≠ "),
        (r"\+/-", "±"),
        (r"\^(-?1/\w)\b", r"^(\1)"),
        (r"(?<=\b(?:makes|helps|gives|tells|lets|if|when|so) )u(?= (?!is |and )\p{Ll}{2})", "you"),
        (r"(?<=\p{L}{3} )(?<!(?:width|weight|and|where) )w(?= (?!is |and )\w\S)", "with"),
        (r"\b1/2 ?(?=[a-z]{2}[²^]|(?:bh|ab|ke|mv|at)\b(?! \w))", "½"),
        (r"\bsqrt ?(?=\()", "√"),
        (r"(?<=[\w)]) ?\*\* ?(?=\d)", "^"),
        (r"(?<=[\w)²³])(?: \* |\*)(?=[\w(])", " × "),
        (r"(?<=[^\s=:])(?!(?<=\bC)=[CO]\b) ?([=≠≈]) ?(?=[^\s=])", r" \1 "),
        (r"~ ?(?=[\d£$€])", "about "),
        (r'(?<![^\s(\[:–—-])"(?=\S)', "“"),
        (r'"', "”"),
        (r"(?<![^\s(:])['‘]([^\s'‘’](?:[^'‘’]|(?<=\w)'(?=\w)){2,300})['’](?!\w)", r"“\1”"),
        # Other square brackets are notation: a concentration, or a closed interval.
        (r"\[([^\[\]]*\p{Ll}{3}[^\[\]]*)\]", r"(\1)"),
        (r"(?<=\p{Ll}{4})\(s\)", "s"),
        (r"(?<=\p{Ll}{4}|\p{Lu}{2})\((?=\p{L}\p{Ll}{3})", " ("),
        (r"(?i)\bconc\.?(?= (?:\w+ic )?(?:acid|solution|HCl|H[2₂]SO[4₄]))", "concentrated"),
        (r"(?<=\b(?:more|less|most|very|too|is|are) )conc\b", "concentrated"),
        (r"(?<=\b(?:is|are|was|were) )v\.?(?= \p{Ll}{3})", "very"),
        (
            r"(?<=\b[Ii]t)s(?= (?:an?|the|not|against|in|called|because|when|too|made|used)\b)",
            "'s",
        ),
        (AND_PATTERN, "and"),
        (BECAUSE_PATTERN, "because"),
        (r"(?i)^ex(?=[:.] )", "Example"),
        (r"(?i)^dis(?=:|$)", "Disadvantage"),
        (r"(?i)\b(the|an) \1\b", r"\1"),
        (r"\( ?\)|(?<=\() | (?=[),.;](?:\s|$))|(?<=[!?])[!?]+", ""),
    )
)
CARET_PATTERN = regex.compile(
    r"\^(?:\{([^{}]{1,20})\}|\(([-−]?\d+)\)|(\d*[+-](?![\w(])|[-−]?\d++(?!\.\d)))"
)
NUMBER_RANGE_PATTERN = regex.compile(r"(?<![\d.,])(\d{1,4}) [-–] (\d{1,4})\b(?![.,]\d)")
SHOUTED_RUN_PATTERN = regex.compile(r"\b\p{Lu}{2,}(?:'[ST])?(?:,? \p{Lu}+(?:'[ST])?)*\b")
QUOTATION_PATTERN = regex.compile(r"(“[^“”]*”)")
MISSING_COMMA_PATTERN = regex.compile(r"(?<=[\w)]) (for example|also known as)\b")


@lru_cache(maxsize=LINE_CACHE_SIZE)
def expand_shorthand(text: str) -> str:
    """Words inside quotation marks are left as written."""
    text = expand_trend_arrows(text)
    for pattern, replacement in SYMBOL_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    text = CARET_PATTERN.sub(lambda match: format_script("^", match[match.lastindex or 0]), text)
    text = reword_arrows(text)
    if "=" not in text:
        text = NUMBER_RANGE_PATTERN.sub(_close_number_range, text)
    parts = QUOTATION_PATTERN.split(text)
    parts[::2] = [_expand_words(part) for part in parts[::2]]
    return " ".join("".join(parts).split())


@cache
def load_shorthand() -> dict[str, str]:
    with SHORTHAND_PATH.open(encoding="utf-8") as file:
        return {row["shorthand"]: row["expansion"] for row in csv.DictReader(file, delimiter="\t")}


@cache
def _build_shorthand_pattern() -> regex.Pattern[str]:
    return regex.compile(
        r"(?i)(?<![^\s(])(\L<shorthand>)(?:(?<=/)(?=\p{L}{3})|\.?(?![^\s,:;)]))",
        shorthand=list(load_shorthand()),
    )


def _expand_words(text: str) -> str:
    text = _build_shorthand_pattern().sub(
        _expand_word, SHOUTED_RUN_PATTERN.sub(_lower_shouted_words, text)
    )
    text = MISSING_COMMA_PATTERN.sub(r", \1", text)
    return INTERJECTIONS.pattern.sub("", text)


def _expand_word(match: regex.Match[str]) -> str:
    word = match[1]
    before, after = match.string[: match.start()], match.string[match.end() :]
    is_variable = len(word) <= 3 and (
        (regex.search(r"(?r)[+−×/-] $", before) and "=" in match.string)
        or regex.match(" [=+−×]", after)
    )
    is_era = word.lower() == "bc" and regex.search(r"(?r)\b(?:\d{1,3}|\d+00|century) $", before)
    if is_variable or is_era or (word.isupper() and word.isalpha()):
        return match[0].upper() if is_era else match[0]
    expansion = load_shorthand().get(word.lower(), word)
    if expansion == "that is" and regex.search(r"(?r)\w $", before):
        expansion = "– that is,"
    return (
        expansion[0].upper() + expansion[1:] if word[0].isupper() else expansion
    ) + " " * word.endswith("/")


def _close_number_range(match: regex.Match[str]) -> str:
    """In "1916 - 20 ships sank", the dash separates a date from its event."""
    low, high = match[1], match[1][: -len(match[2])] + match[2]
    is_event = len(match[2]) < len(low) and regex.match(r" ?[%\p{L}]", match.string[match.end() :])
    return f"{match[1]}–{match[2]}" if int(low) < int(high) and not is_event else match[0]


def _lower_shouted_words(run: regex.Match[str]) -> str:
    """Capitals for emphasis would be sung letter by letter."""
    words = regex.findall(r"[\w']+", run[0])
    is_sentence = sum(map(is_common_word, words)) >= MIN_SHOUTED_WORD_COUNT
    has_long_word = any(
        len(word) >= MIN_SHOUTED_WORD_LENGTH and is_common_word(word) for word in words
    )
    is_logic = regex.search(
        r"(?i)\b(?:gates?|boolean|logic\w*|operators?|SQL|(?-i:AND|OR))\b", run.string
    )
    if not (
        is_sentence
        or ((has_long_word or all(word in STRESSED_WORDS for word in words)) and not is_logic)
    ):
        return run[0]

    def lower_word(word: regex.Match[str]) -> str:
        if word[0] != "US" and is_common_word(word[0]):
            return word[0].lower()
        return word[0].title() if len(word[0]) >= MIN_SHOUTED_WORD_LENGTH else word[0]

    return regex.sub(r"[\w']{2,}", lower_word, run[0])
