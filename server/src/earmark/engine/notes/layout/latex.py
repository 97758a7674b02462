"""LaTeX to plain Unicode, with brackets wherever the layout carried the grouping."""

from collections.abc import Iterable
from functools import cache

import regex
from pylatexenc import latex2text, latexwalker, macrospec

from earmark.engine.notes.layout.source_text import UNREADABLE_MARK

MAX_GROUP_COUNT = 60  # The parser recurses once for each nested group or macro.
SCRIPT_CHARACTERS = {
    "^": dict(zip("0123456789+−-nx∘°", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻ⁿˣ°°", strict=True)),
    "_": dict(zip("0123456789n", "₀₁₂₃₄₅₆₇₈₉ₙ", strict=True)),
}
ORDINAL_SUFFIXES = {"st", "nd", "rd", "th"}
ROOT_SIGNS = {"": "√", "2": "√", "3": "∛"}
FRACTION_MACROS = {"frac", "dfrac", "tfrac", "cfrac"}
STYLE_MACROS = {
    *("text", "textrm", "textit", "textbf", "emph", "mbox", "boxed", "underline", "operatorname"),
    *("mathrm", "mathit", "mathbf", "mathsf", "boldsymbol", "vec", "pu", "si"),
}
SIZE_MACROS = {"left", "right", "big", "Big", "bigg", "Bigg", "displaystyle", "limits", "!"}
FUNCTION_MACROS = {"sin", "cos", "tan", "sec", "csc", "cot", "log", "ln", "exp", "max", "min"}
FUNCTION_MACROS |= {"arcsin", "arccos", "arctan"}
SYMBOL_OVERRIDES = {
    **{"\\": "\n", "cdot": "×", "implies": "⇒", "degree": "°", "lt": "<", "gt": ">"},
    **{"space": " ", "%": "%", "ne": "≠", "prime": "′"},
}
UNIT_MACROS = {
    **{"femto": "f", "nano": "n", "micro": "μ", "milli": "m", "centi": "c", "deci": "d"},
    **{"kilo": "k", "mega": "M", "giga": "G", "per": "/", "squared": "²", "cubed": "³"},
    **{"metre": "m", "meter": "m", "second": "s", "gram": "g", "kilogram": "kg", "mole": "mol"},
    **{"joule": "J", "newton": "N", "watt": "W", "volt": "V", "ampere": "A", "coulomb": "C"},
    **{
        "amu": "u",
        "kelvin": "K",
        "celsius": "°C",
        "hertz": "Hz",
        "pascal": "Pa",
        "electronvolt": "eV",
    },
}
LINE_ENVIRONMENTS = {"align", "aligned", "equation", "gather", "gathered", "split"}

SCRIPT_PATTERN = regex.compile(r" *([_^]) *(?:\{([^{}]*)\}|((?<=\^)−\d|[^\s{}]))")
PLAIN_GROUP_PATTERN = regex.compile(r"(?<![_^] *)\{([^{}]*)\}")
# Limits of sums and integrals, and nuclide prescripts, have no one-line form.
STACKED_SCRIPT_PATTERN = regex.compile(r"(?:^|[∑∏∫+=→]|\{\})\s*[_^](?!\{?[∘°])")
OPERATOR_PATTERN = regex.compile(r" *([=≈≠≤≥<>→⇌⇒×÷∝]|(?<=[\w)²³⁰-⁻₀-₉°%|] *)[+−±](?= *\S)) *")
BRACKETED = r"(?P<bracketed>\((?:[^()]|(?&bracketed))*\))"
NUMERATOR_PATTERN = regex.compile(rf"−?(?:[^\s+−±×/()]| (?=\p{{L}})|{BRACKETED})+")
OPERAND_PATTERN = regex.compile(
    rf"(?:[\d.]+|[Δd]?\p{{L}}(?:_\w+)?|\p{{L}}[a-z ]{{3,}}|√?{BRACKETED}|√\w)[²³⁰-ⁿ₀-ₙ]*"
)
# Control characters mark converted parts, so that an enclosing expression leaves them as they are.
FRACTION_START, FRACTION_END = "\x02", "\x03"
SCRIPT_ENCODING = str.maketrans("^_", "\x04\x05")
SCRIPT_DECODING = str.maketrans("\x04\x05", "^_")
# A fraction beside a factor needs brackets: 1/2at² would put the factor in the denominator.
ADJOINED_FRACTION_PATTERN = regex.compile(
    r"\x02([^\x02\x03]*)\x03(?= *[\w(√^\x02])|(?<=[\w)/÷] *)\x02([^\x02\x03]*)\x03"
)


class UnsupportedLatexError(ValueError):
    pass


def convert_latex(latex: str) -> str:
    """Return UNREADABLE_MARK when `latex` has no faithful plain form."""
    if latex.count("{") + latex.count("\\") > MAX_GROUP_COUNT:
        return UNREADABLE_MARK
    walker = latexwalker.LatexWalker(
        " ".join(latex.split()), latex_context=_build_parser_context(), tolerant_parsing=False
    )
    try:
        return _convert_expression(walker.get_latex_nodes()[0])
    except (latexwalker.LatexWalkerError, UnsupportedLatexError):
        return UNREADABLE_MARK


def format_script(operator: str, content: str) -> str:
    """Write a superscript (`operator` "^") or subscript ("_"), in Unicode where it has glyphs."""
    characters = SCRIPT_CHARACTERS[operator]
    compact = "".join(content.split())
    if compact in ORDINAL_SUFFIXES or set(compact) == {"′"}:
        return compact
    if all(character in characters for character in compact):
        return "".join(characters[character] for character in compact)
    if state := regex.fullmatch(r"(\d*)(\((?:s|l|g|aq)\))", compact):
        return format_script(operator, state[1]) + state[2]
    is_single_token = compact.isalnum() if operator == "_" else len(compact) == 1
    return f"{operator}{compact}" if is_single_token else f"{operator}({content.strip()})"


@cache
def _build_parser_context() -> macrospec.LatexContextDb:
    context = latexwalker.get_default_latex_context_db()
    macros = [macrospec.MacroSpec(name, "{{") for name in (*FRACTION_MACROS, "SI")]
    macros += [macrospec.MacroSpec(name, "{") for name in (*STYLE_MACROS, "ce")]
    context.add_context_category("notes", macros=macros, prepend=True)
    return context


@cache
def _load_symbol_context() -> macrospec.LatexContextDb:
    return latex2text.get_default_latex_context_db()


def _convert_expression(nodes: Iterable[latexwalker.LatexNode]) -> str:
    text = "".join(_convert_node(node) for node in nodes)
    if STACKED_SCRIPT_PATTERN.search(text):
        raise UnsupportedLatexError("expression has a script without a base")
    replacement_count = 1
    while replacement_count:
        text, script_count = SCRIPT_PATTERN.subn(_convert_script, text)
        text, replacement_count = PLAIN_GROUP_PATTERN.subn(r"\1", text)
        replacement_count += script_count
    text = text.translate(SCRIPT_DECODING)
    text = ADJOINED_FRACTION_PATTERN.sub(lambda match: f"({match[1] or match[2]})", text)
    text = OPERATOR_PATTERN.sub(r" \1 ", regex.sub("[\x02\x03]", "", text))
    return regex.sub(r"(?<=[( ]) +| +(?=\))", "", text).replace("(1/2)", "½").strip()


def _convert_script(match: regex.Match[str]) -> str:
    script = format_script(match[1], match[3] or match[2])
    is_adjoined = script[:1] in "^_" and match.string[match.end() : match.end() + 1].isalnum()
    return script.translate(SCRIPT_ENCODING) + (" " if is_adjoined else "")


def _convert_node(node: latexwalker.LatexNode) -> str:
    if isinstance(node, latexwalker.LatexCharsNode):
        return regex.sub(r"(?<![a-z]{3})-|-(?![a-z]{3})", "−", node.chars).replace("*", "×")
    if isinstance(node, latexwalker.LatexGroupNode):
        return "{" + "".join(_convert_node(child) for child in node.nodelist) + "}"
    if isinstance(node, latexwalker.LatexMacroNode):
        return _convert_macro(node)
    if isinstance(node, latexwalker.LatexSpecialsNode) and node.specials_chars in "&~":
        return " "
    if (
        isinstance(node, latexwalker.LatexEnvironmentNode)
        and node.environmentname.rstrip("*") in LINE_ENVIRONMENTS
    ):
        return "".join(_convert_node(child) for child in node.nodelist)
    raise UnsupportedLatexError(f"unsupported node type {type(node).__name__}")


def _convert_macro(node: latexwalker.LatexMacroNode) -> str:
    name = node.macroname
    arguments = node.nodeargd.argnlist if node.nodeargd else []
    if name in FRACTION_MACROS and len(arguments) == 2:
        numerator = _bracket_unless(NUMERATOR_PATTERN, _convert_argument(arguments[0]))
        denominator = _bracket_unless(OPERAND_PATTERN, _convert_argument(arguments[1]))
        return f"{FRACTION_START}{numerator}/{denominator}{FRACTION_END}".translate(SCRIPT_ENCODING)
    if name == "sqrt" and arguments and (sign := ROOT_SIGNS.get(_convert_argument(arguments[0]))):
        radicand = _bracket_unless(regex.compile(r"[\d.]+|\w"), _convert_argument(arguments[1]))
        return f"{sign}{radicand} ".translate(SCRIPT_ENCODING)
    if name == "ce" and arguments:
        return _convert_chemistry(arguments[0].latex_verbatim()[1:-1])
    if name in STYLE_MACROS or name == "SI":
        return " ".join(map(_convert_node, arguments))
    if name in SIZE_MACROS:
        return ""
    return f" {name} " if name in FUNCTION_MACROS else _get_symbol(name)


def _convert_argument(node: latexwalker.LatexNode | None) -> str:
    if node is None:
        return ""
    is_group = isinstance(node, latexwalker.LatexGroupNode)
    return _convert_expression(node.nodelist if is_group else [node])


def _bracket_unless(pattern: regex.Pattern[str], expression: str) -> str:
    return expression if pattern.fullmatch(expression) else f"({expression})"


def _convert_chemistry(formula: str) -> str:
    """Convert mhchem notation, in which counts and charges need no script operator."""
    formula = formula.replace("<=>", "⇌").replace("->", "→")
    formula = regex.sub(
        r"\^\{?(\d*[+-])\}?|(?<=[A-Za-z\d)])([+-])(?=[\s(]|$)",
        lambda match: format_script("^", match[1] or match[2]),
        formula,
    )
    return regex.sub(
        r"(?<=[A-Za-z)])_?([0-9]+)", lambda match: format_script("_", match[1]), formula
    )


def _get_symbol(macro_name: str) -> str:
    if override := SYMBOL_OVERRIDES.get(macro_name) or UNIT_MACROS.get(macro_name):
        return override
    specification = _load_symbol_context().get_macro_spec(macro_name)
    symbol = specification.simplify_repl if specification else None
    if not isinstance(symbol, str) or not symbol or len(symbol.strip()) > 1:
        raise UnsupportedLatexError(f"unsupported macro {macro_name!r}")
    return symbol
