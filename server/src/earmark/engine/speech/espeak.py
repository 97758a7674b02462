"""Letter-to-sound prediction by the espeak-ng program, for words in no dictionary."""

import re
import subprocess
from collections.abc import Sequence
from functools import cache

from earmark.engine.speech.tables import load_table

# The American rules match the phone set of the singing voice. `-l` ends a clause at each line.
COMMAND = ("espeak-ng", "-q", "-b", "1", "-v", "en-us", "--ipa", "--sep=_", "-l", "1000")
TIMEOUT_SECONDS = 30
STRESS_DIGITS = {"ˈ": "1", "ˌ": "2", "": "0"}


def predict_pronunciations(words: Sequence[str]) -> list[str]:
    """Return ARPAbet for each of `words`, which contain only letters and apostrophes."""
    if not words:
        return []
    process = subprocess.run(
        COMMAND,
        input="\n".join(words) + "\n",
        capture_output=True,
        check=True,
        encoding="utf-8",
        timeout=TIMEOUT_SECONDS,
    )
    return [
        _apply_british_ending(word, convert_ipa_to_arpabet(ipa))
        for word, ipa in zip(words, process.stdout.splitlines(), strict=True)
    ]


def convert_ipa_to_arpabet(ipa: str) -> str:
    table = load_table("ipa")
    arpabet = " ".join(
        table[symbol].replace("*", STRESS_DIGITS[stress_mark])
        for stress_mark, symbol in _compile_phoneme_pattern().findall(ipa)
    )
    # espeak-ng writes a linking consonant after a vowel that is already rhotic.
    arpabet = re.sub(r"\b(er\d|r) r\b", r"\1", arpabet)
    return re.sub(r"ih0(?= \w\w\d)", "iy0", arpabet)


def _apply_british_ending(word: str, arpabet: str) -> str:
    if re.search("i[sz]ations?$", word):
        return re.sub(r"(?:ah|ih)0(?= z ey1)", "ay0", arpabet)
    if word.endswith("ase") and not word.endswith(("base", "case")):  # An enzyme.
        return re.sub(r"(?<=ey\d) s$", " z", arpabet)
    return arpabet


@cache
def _compile_phoneme_pattern() -> re.Pattern[str]:
    symbols = sorted(load_table("ipa"), key=len, reverse=True)
    return re.compile(f"([ˈˌ]?)({'|'.join(symbols)})")
