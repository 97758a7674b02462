"""Variables, powers, subscripts, roots, Greek letters and named functions."""

import re
import unicodedata

from earmark.engine.speech.context import (
    FRACTIONS,
    GREEK_LETTERS,
    LETTER,
    RELATIONS,
    SUBSCRIPTS,
    SUPERSCRIPTS,
    Context,
    Rule,
)
from earmark.engine.speech.numbers import spell_characters
from earmark.engine.speech.pronunciation import is_dictionary_word
from earmark.engine.speech.tables import CUES, build_alternation, load_table

FUNCTION = build_alternation(load_table("functions"))
POWER_NAMES = {"2": "squared", "3": "cubed"}
ROOT_NAMES = {
    "√": "square",
    "sqrt": "square",
    "∛": "cube",
    "³√": "cube",
    "∜": "fourth",
    "ⁿ√": "nth",
}
SCRIPT_SYMBOL_NAMES = {"+": "plus", "−": "minus", "=": "equals"}
LIMITED_OPERATOR = "[∑Σ∏∫]"
LOWER_LIMIT = rf"{LIMITED_OPERATOR}(?:[{SUBSCRIPTS}]+|_\w+|_\([^()]*\))"


def read_function(match: re.Match[str], context: Context) -> str | None:
    """Without an argument or another function nearby, "sin" and "log" are ordinary words."""
    name = match[1].lower()
    has_argument = context.is_before(
        rf"[(_^{SUPERSCRIPTS}{SUBSCRIPTS}]| ?(?:[0-9{GREEK_LETTERS}]|[b-zA-HJ-Z]\b|a\b(?! [a-z]))"
    )
    is_trigonometry = not context.document.words.isdisjoint({"cos", "hypotenuse", "hyp", "angle"})
    if not (has_argument or match[2] or is_trigonometry):
        return None
    return f"{'inverse ' if match[2] else ''}{load_table('functions')[name]}"


def read_root(match: re.Match[str], context: Context) -> str:
    """The short form "root two" marks a radicand that ends before the expression does."""
    name = ROOT_NAMES[match[0]]
    if name == "square" and (context.is_after(r"\w") or context.is_before(r"\w+ ?[-+−×÷/]")):
        return "root"
    return f"{'' if context.is_after('(?i:the) ') else 'the '}{name} root of"


def read_superscript(match: re.Match[str], context: Context) -> str:
    exponent = unicodedata.normalize("NFKC", match[0])
    if context.is_after(LOWER_LIMIT):
        return f"to {_spell_script(exponent)} of"
    if (
        exponent.isalpha()
        and context.is_after(r"(?<![a-z])[XI]")
        and not context.document.has_equation
    ):
        return f"{'big' if exponent.isupper() else 'little'} {_spell_script(exponent)}"
    if exponent in SCRIPT_SYMBOL_NAMES:
        return SCRIPT_SYMBOL_NAMES[exponent]
    return POWER_NAMES.get(exponent) or f"to the power of {_spell_script(exponent)}"


def read_caret(match: re.Match[str], context: Context) -> str:
    exponent = match[1] or match[2]
    if context.is_after(LOWER_LIMIT):
        return f"to {spell_characters(exponent or '')}"
    return POWER_NAMES[exponent] if exponent else "to the power of"


def read_subscript(match: re.Match[str], context: Context) -> str:
    """The match is a Unicode subscript, or an underscore whose subscript is read next."""
    words = _spell_script(unicodedata.normalize("NFKC", match[0]))
    if context.is_after(LIMITED_OPERATOR):
        return f"from {words}"
    if context.is_after("log"):
        return f"base {words} {'' if context.is_before('[(]') or not words else 'of'}"
    return "nought" if words == "zero" else words


def read_limited_operator(match: re.Match[str], _: Context) -> str:
    return load_table("symbols")[match[0].replace("Σ", "∑")].removesuffix(" of")


def _spell_script(script: str) -> str:
    if len(script) > 2 and script.isalpha() and is_dictionary_word(script):
        return script
    parts = re.split("([+−=])", script)
    return " ".join(
        SCRIPT_SYMBOL_NAMES.get(part) or spell_characters(part) for part in parts
    ).strip()


def read_greek_letter(match: re.Match[str], _: Context) -> str:
    return load_table("greek_letters")[match[0].lower()]


def read_variables(match: re.Match[str], context: Context) -> str | None:
    """Spell a product of variables, such as the "at" of "v = u + at"."""
    letters = match[0]
    is_attached = context.is_after(rf"[0-9√{FRACTIONS}{GREEK_LETTERS}{SUPERSCRIPTS}{SUBSCRIPTS}]")
    has_script = context.is_before(rf"[\^{GREEK_LETTERS}{SUPERSCRIPTS}{SUBSCRIPTS}]")
    if not (is_attached or has_script or context.expression.is_algebraic):
        return None
    if len(letters) > 2:
        is_word = is_dictionary_word(letters) or letters.lower() in CUES["quantities"]
        is_product = not is_word or not (letters.islower() or letters.istitle())
        return spell_characters(letters) if is_product and not _is_acronym(letters) else None
    return None if not is_attached and _is_prose(letters, context) else spell_characters(letters)


def _is_prose(letters: str, context: Context) -> bool:
    """Whether a short word only stands next to an expression, as in "if < 1" and "is −3"."""
    if context.is_after(f"[{RELATIONS}] "):
        return letters in CUES["function_words"] and context.is_before(" [A-Za-z0-9]")
    return (
        letters.lower() in CUES["function_words"]
        and not context.is_after("[-+−×÷*/] ?")
        and context.is_before(r" (?:[<>≤≥]|[-+−±]\S)")
    )


def _is_acronym(letters: str) -> bool:
    return letters in CUES["acronyms"] or letters in ("AND", "NOT")


def read_letter_a(match: re.Match[str], context: Context) -> str:
    """Tell the letter, as in "vitamin A" and "a + b", from the article."""
    is_before_word = context.is_before(
        rf" [“‘\"'(£$€~+−-]?(?:{LETTER}|[0-9{GREEK_LETTERS}{FRACTIONS}])"
    )
    is_before_function_word = context.next_word in CUES["function_words"] and context.is_before(
        r" [a-z]+(?![\w-])"
    )
    is_operand = context.is_after(r"[0-9/^√×÷−] ?(?<![0-9] )|\b(?:sin|cos|tan) |\b[a-z] \+ ")
    is_label = match[0] == "A" and (
        context.is_after(r"[a-z,] ") or context.is_before(r" [Ll]evels?\b(?! of)")
    )
    is_title = context.is_before(" [A-Z][a-z]") and not context.is_before(" Level")
    is_letter = (
        not is_before_word
        or is_before_function_word
        or is_operand
        or context.is_before(" (?:x|pairs|bonds|binds) ")
    )
    return "A" if is_letter or (is_label and not is_title) else "a"


def read_factorial(_: re.Match[str], context: Context) -> str | None:
    is_operand = context.is_after(r"\b[nrk]|[nrk1]\)") or context.is_before(r" ?[=×/]")
    return "factorial" if is_operand or "factorial" in context.document.words else None


def read_primes(match: re.Match[str], _: Context) -> str:
    return "dash" if len(match[0]) == 1 else "double dash"


# Pasting as plain text flattens the exponents of "mc²", "½mv²" and "πr²".
FLAT_EXPONENT_RULE = Rule(r"(?<=mc|mv|πr)[23]\b", lambda match, _: POWER_NAMES[match[0]])
RULES = (
    Rule(
        rf"(?<![A-Za-z])((?ai:{FUNCTION}))(⁻¹|\^[-−]1|\^\([-−]1\))?(?=[xABC]\b|(?!{LETTER}))",
        read_function,
    ),
    Rule(build_alternation(ROOT_NAMES), read_root),
    Rule(rf"{LIMITED_OPERATOR}(?=[_{SUBSCRIPTS}])", read_limited_operator),
    Rule("% ?[Δ∆]", lambda *_: "percentage change in"),
    Rule(r"(?<![0-9])(?<![0-9] )%(?= ?[a-z])", lambda *_: "percentage"),
    Rule(r"Σ(?=[A-Za-z(])", lambda *_: "the sum of"),
    Rule(r"(?<=[HSGE])(?:\^θ|ᶿ|°)", lambda *_: "standard"),
    Rule(rf"[{SUPERSCRIPTS}]+", read_superscript),
    Rule(r"(?<=\S)\^(?:([23])(?![0-9]|\.[0-9])|[({]([23])[)}]|(?=[\w({+−-]))", read_caret),
    Rule(rf"[{SUBSCRIPTS}]+|_", read_subscript),
    Rule(r"[\u0370-\u03ff\u1f00-\u1fff]{4,}", lambda match, _: match[0]),
    Rule(rf"[{GREEK_LETTERS}]", read_greek_letter),
    Rule(rf"[Aa](?!{LETTER}|['’][a-z]|[\u0300-\u036f])", read_letter_a),
    Rule(r"d[a-zA-Z](?=/d[a-z]\b)|(?<=/)d[a-z]\b", lambda match, _: spell_characters(match[0])),
    Rule(rf"[A-Za-z]{{2,4}}(?!{LETTER}|['’][a-z])", read_variables),
    Rule(r"(?<=[0-9nrk)])!(?!=)", read_factorial),
    Rule(r"(?<=\b[fghy])['’]{1,2}(?=\(| ?=)|(?<=\([A-Z])['’](?=\))", read_primes),
)
