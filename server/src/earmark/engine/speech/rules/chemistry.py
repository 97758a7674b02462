"""Chemical formulae, ions, bonds, state symbols, electron configurations and genotypes."""

import re
import unicodedata

from earmark.engine.speech.context import LETTER, WORD_END, Context, Rule
from earmark.engine.speech.numbers import spell_characters, spell_number
from earmark.engine.speech.tables import CUES, build_alternation

ATOMS = rf"{build_alternation(CUES['elements'])}(?:[0-9]{{1,2}}|[₀-₉ₙ₊]+)?"
GROUP = rf"\((?:{ATOMS})+\)[0-9₀-₉]"
SIGN = r"[-+−](?![\w(+-])"
CHARGE = rf"[²³⁴]?[⁺⁻](?![⁰¹²³⁴-⁹])|\^?[1-4]?{SIGN}|\^\([1-4]?[-+−]\)"
STATE_NAMES = {"s": "solid", "l": "liquid", "g": "gas", "aq": "aqueous"}
BOND_NAMES = {"=": "double bond", "≡": "triple bond"}


def read_formula(match: re.Match[str], context: Context) -> str | None:
    formula, charge = match[1], match[2] or ""
    if not charge and not _is_formula(formula, context):
        return None
    formula, charge = (unicodedata.normalize("NFKC", part) for part in (formula, charge))
    if charge in ("+", "-", "−") and match[1].isascii():
        formula = re.sub(r"(?<=[0-9])([1-4])\Z", r" \1", formula)  # "SO42-" is SO₄²⁻.
    names = {"(": "bracket", ")": "bracket", "+": "plus"}
    words = [
        names.get(part) or spell_characters(part.upper()) for part in re.split("([()+])", formula)
    ]
    return " ".join([*words, _spell_charge(charge)])


def _is_formula(formula: str, context: Context) -> bool:
    """Tell formulae from the words, acronyms and units that element symbols also spell."""
    if re.search(r"[0-9₀-₉ₙ]", formula):
        return True
    if context.is_before(r"['’]"):
        return False
    is_species = context.is_before(r" ?\((?:aq|[slg])\)") or (
        context.document.has_reaction
        and (context.is_before(r" ?(?:[+→⇌]|->)") or context.is_after(r"[+→⇌>] ?[0-9]*"))
    )
    if formula == "NO" and context.document.words & {"co", "monoxide", "nitric", "nox"}:
        return True
    if formula.isupper():
        return is_species and len(formula) <= len("KOH")
    if formula in CUES["ambiguous_elements"]:
        return is_species or context.is_after(r"[⁰¹²³⁴-⁹₀-₉]") or context.is_before(r"\)|-[0-9]")
    is_plural_acronym = re.fullmatch("[A-Z]{2,}s", formula) is not None
    return not is_plural_acronym and not (
        formula == "Al" and context.is_before("[ -][A-Z][a-z]{2}")
    )


def _spell_charge(charge: str) -> str:
    if not charge:
        return ""
    return f"{spell_characters(charge)} {'plus' if '+' in charge else 'minus'}"


def read_electron(match: re.Match[str], _: Context) -> str:
    return f"e {_spell_charge(unicodedata.normalize('NFKC', match[1]))}"


def read_bare_charge(match: re.Match[str], _: Context) -> str:
    return _spell_charge(match[0])


def read_state(match: re.Match[str], context: Context) -> str | None:
    """In "mass (g)" the same letters are a unit."""
    follows_formula = context.is_after(rf"(?:{ATOMS}|\)[0-9₀-₉])(?:{CHARGE}|[+-])? ?")
    is_state = match[1] == "aq" or follows_formula or context.document.has_reaction
    return STATE_NAMES[match[1]] if is_state else None


def read_bond(match: re.Match[str], _: Context) -> str:
    return BOND_NAMES.get(match[0], "")


def read_subshell(match: re.Match[str], context: Context) -> str | None:
    has_neighbour = context.is_before(r",? ?[1-7][spdf]\^?[0-9¹²³⁴-⁹]") or context.is_after(
        r"(?:[1-7][spdf]\^?[0-9⁰¹²³⁴-⁹]+,?|\]) ?"
    )
    if has_neighbour or match[0].startswith("1s"):
        return spell_characters(unicodedata.normalize("NFKC", match[0]))
    return None


def read_nuclide_numbers(match: re.Match[str], _: Context) -> str:
    numbers = (unicodedata.normalize("NFKC", number) for number in match.groups() if number)
    return " ".join(
        f"minus {spell_number(number[1:])}" if number[0] == "−" else spell_number(number)
        for number in numbers
    )


def read_genotype(match: re.Match[str], context: Context) -> str | None:
    if not context.document.has_genotype or match[0] == "XX":
        return None
    if match[0] == "mm" and context.is_after("[0-9] ?"):
        return None
    return " ".join(
        f"{'big' if allele.isupper() else 'little'} {spell_characters(allele)}"
        for allele in match[0]
    )


RULES = (
    Rule(rf"(?<![A-Za-z'’])(?ai:([a-z])\1(?:([a-z])\2)?){WORD_END}", read_genotype),
    Rule(r"[1-7][spdf](?:[⁰¹²³⁴-⁹]{1,2}|\^?(?:1[0-4]|[1-9])(?![spdf]))", read_subshell),
    Rule(r"(?<![^\s(+→])([⁰¹²³⁴-⁹]+)(₋?[₀-₉]+)?(?=[A-Za-zαβ])", read_nuclide_numbers),
    Rule(
        rf"(?<![A-Za-z°])((?:{ATOMS}|{GROUP}){{1,16}}+)({CHARGE})?(?!{LETTER})",
        read_formula,
    ),
    Rule(rf"(?<![A-Za-z])e\^?([⁺⁻](?![\w⁽])|{SIGN})", read_electron),
    Rule(rf"(?<![\w.,])[1-4]{SIGN}(?! ?[0-9])", read_bare_charge),
    Rule(r"\((aq|[slg])\)", read_state),
    Rule(r"(?<=[CHON])(?<![A-Za-z]{2})[-–=≡](?=(?:[CHON]|OH|Cl|Br)\b(?![/×*]))", read_bond),
    Rule(r"(?<=[0-9₀-₉])[·•](?=[0-9]*H[2₂]O)", lambda *_: "dot"),
)
