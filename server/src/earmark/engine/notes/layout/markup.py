"""Removal of Markdown, HTML and LaTeX markup.

Markdown parsers report no inline offsets and treat indented pastes as code, so these are patterns
over SourceText. Every repetition is bounded, which keeps the time linear.
"""

import html

import regex

from earmark.engine.notes.layout.latex import convert_latex, format_script
from earmark.engine.notes.layout.quote_blocks import remove_quote_marks
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK, SourceText

READABLE_FENCE_LANGUAGES = {
    "",
    "csv",
    "tsv",
    "text",
    "txt",
    "md",
    "markdown",
    "math",
    "latex",
    "tex",
}

LINK_TARGET = r"\((?:[^()\n]|\([^()\n]{0,200}\)){0,1000}+\)"
IMAGE = (
    rf"!\[[^\]\n]{{0,300}}\]{LINK_TARGET}|!\[\[[^\]\n]{{0,300}}\]\]|<img\b[^>]{{0,1000}}>|\ufffc"
    r"|\[(?:image|photo|picture|diagram)\b[^\]\n]{0,100}\]"
    r"|(?<!\S)\S{1,200}\.(?:png|jpe?g|gif|svg|heic|webp|pdf|pptx?|docx?)\b"
)
URL = (
    r"<?(?:https?://|\bwww\.)\S*[^\s.,;)]|<doc:[^>\n]{1,200}>"
    r"|(?<![^\s(])[\w.@-]{2,60}\.(?:com|org|edu|(?:co|ac|org|gov)\.uk|be(?=/))\b(?:/[^\s)]*)?"
)
LINK = rf"\[(?P<content>[^\[\]\n]{{0,300}})\]{LINK_TARGET}"
LINK_OR_IMAGE_PATTERN = regex.compile(f"(?i){IMAGE}|{LINK}|{URL}")

HIDDEN_PATTERN = regex.compile(
    r"(?is)\A\s*---\s*\n(?=[a-z_]+:).{0,1000}?\n---|<!--.{0,2000}?-->|%%.{1,2000}?%%"
    r"|(?<!~)~~(?!~).{1,2000}?~~|<(del|s|strike)>.{0,2000}?</\1>|(?:[^\n]\u0336)+"
    rf"|\[\^[^\]\n]{{1,40}}\]:[^\n]*|\[\^[^\]\n]{{1,40}}\]|{IMAGE}"
    r"|(?<=[.,;”\"])(?:\[(?:\d{1,3}|[a-e])\])+"
    r"|\[(?:citation needed|edit|@\w{1,60})\]|\{\{[%<][^\n]{1,200}?[%>]\}\}|(?<=[^\s\\])\\(?=\n)"
    # Footnote numbers that lost their superscript, and the tags of flashcard plugins.
    r"|(?<=\p{Ll}{4}\.)\d{1,2}(?=[ \t]*(?:\n|\Z)| (?-i:\p{Lu}))| #(?:flash)?cards?\b[\w/-]*"
    # The marks of an exam question, the suffix of a slide title, and the tick of "✓ Yes".
    r"| ?[\[(]\d\d? marks?[\])]| ?\(cont(?:\.|'?d|inued)?\)|[✓✗] (?=(?:yes|no) *[|\t\n])"
    # An attachment, a placeholder, and the number of an equation.
    r"|<<[^<>\n]{1,100}\.\w{3,4}>>|\[(?:insert|add) [^\]\n]{1,60}\]"
    r"|(?<=\S)  ++\(\d\d?\.\d\d?\)(?=\n|\Z)"
    # The label of a textbook's box, which runs into its first sentence.
    r"|(?<=\n)(?:exam(?:iner)?|top|study) tip (?-i:(?=\p{Lu}\p{Ll}+ \p{Ll}))"
    # Block identifiers, inline footnotes and emoji short codes.
    r"|(?<!\S)\^(?:[a-z\d-]{4,40}(?=[ \t]*(?:\n|\Z))|\[[^\n]{1,200}?\]++)"
    r"|(?<!\S):[a-z_]{3,30}:(?!\S)"
)
# After a word, "[5]" is an array index unless the notes also cite sources after punctuation.
CITATION_PATTERN = regex.compile(r"\p{Ll}{2}[.,]\[\d{1,3}\]")
INNER_CITATION_PATTERN = regex.compile(r"(?<=[\w)])(?:\[\d{1,3}\])+(?![(:])")
LINK_LINE_PATTERN = regex.compile(
    rf"(?m)^[ \t>*+•\d.)-]{{0,40}}{LINK}[ \t.]*$|^\[\[[^\[\]\n]{{1,200}}\]\] *$"
)
# A spreadsheet quotes a cell that contains a line break, a tab or a quotation mark.
QUOTED_CELL = r'"(?=[^"]{0,600}(?:[\n\t]|""))((?:[^"]|""){1,900}+)"'
QUOTED_CELL_PATTERN = regex.compile(
    rf"(?m)(?|(?<=\S\t+){QUOTED_CELL}(?=\t|$)|^{QUOTED_CELL}(?=\t))"
)
# Quizlet can export a whole set on one line.
CARD_LIST_PATTERN = regex.compile(r"(?:[^;\n\t]{1,60}?(?: - |\t)[^;\n]{1,400}+(?:;(?! )|$)){3,}+")
CARD_END_PATTERN = regex.compile(";")
# A PDF loses the superscript of standard form: "6.63 × 10−34", "3 × 108 m/s".
FLATTENED_EXPONENT_PATTERN = regex.compile(
    r"(?<=\b\d(?:\.\d{1,3})? ?× ?10)"
    r"(?:[−–-]\d\d?\b(?! ?=|\.\d)|[1-9]\d?(?= (?:m/s|kg|J|N|Hz|Pa|W|mol|m)\b)"
    r"|(?<=6\.02\d? ?× ?10)23)"
)
FENCE_PATTERN = regex.compile(
    r"(?s)(```|~~~)[ \t]*(?P<language>[\w+-]*)[ \t]*\n(.{0,4000}?)(?:\1|\Z)"
)
# \G continues from the previous match, so each line of a maths fence is one match.
MATH_FENCE_LINE_PATTERN = regex.compile(
    r"(?:```(?:math|latex|tex)|\G(?!\A))[ \t]*\n\s*+\K(?!```)(?P<latex>[^\n]+)"
)
# A formula whose base is outside it: "cm$^3$", "CO$_2$".
ATTACHED_SCRIPT_PATTERN = regex.compile(
    r"(?<=[\w)\]])\$(?P<latex>(?:[_^](?:\{[^{}$\n]{1,30}\}|[^\s${}\\]|\\circ)){1,2})\$"
)
MATH_PATTERN = regex.compile(
    r"(?s)\$\$(?P<latex>.{1,1500}?)\$\$|\\\\[(\[](?P<latex>.{1,600}?)\\\\[)\]]"
    r"|(?P<latex>\\begin\{(?P<name>[a-z*]{1,20})\}.{1,1500}?\\end\{(?P=name)\})"
    r"|(?<![\\\d])\$(?P<latex>[^\s$](?:[^$\n]{0,600}[^\s$\\])?)\$(?!\d)"
    r"|(?<![\\\d])\$(?! ?\d)(?=[^$\n]{0,600}[\\^=_])(?P<latex>[^$\n]{1,600})\$(?!\d)"
)
# Some editors escape ordinary brackets the same way that LaTeX delimits a formula.
ESCAPED_BRACKETS_PATTERN = regex.compile(r"(?s)\\[(\[](?P<latex>.{1,600}?)\\[)\]]")
FORMULA_HINT_PATTERN = regex.compile(r"[\\^_=+<>]|^\s*\w\s*$")
BARE_MACRO_PATTERN = regex.compile(
    r"(?P<latex>\\[a-zA-Z]{2,20}(?:(?:\{(?:[^{}\n]|\{[^{}\n]{0,80}\}){0,160}\}){1,2}\w?)?)"
)
HTML_SCRIPT_PATTERN = regex.compile(r"(?i)<(sub|sup)>([^<\n]{1,40})</\1>")
HTML_TAG_PATTERN = regex.compile(
    r"(?i)</?(?:[abipu]|em|strong|mark|span|div|font|center|small|code|details|summary|ul|ol|li"
    r"|h[1-6]|ins|hr|aside|blockquote|section|kbd)(?: +[\w-]+=[^<>\n]{0,300})? ?/?>"
)
INLINE_WRAPPER_PATTERNS = (
    regex.compile(LINK),
    regex.compile(r"\[\[(?:[^\[\]|{}\n]{0,200}[|#])?(?P<content>[^\[\]|{}^#\n]{1,200})\]\]"),
    regex.compile(r"\{\{c\d+::(?P<content>[^{}:\n]{1,200})(?:::[^{}\n]{0,80})?\}\}"),
    regex.compile(r"`(?P<content>[^`\n]{1,200})`"),
)
UNKNOWN_WIKI_MARKUP_PATTERN = regex.compile(r"\[\[[^\n]{1,400}?\]\]")
EMPHASIS_PATTERN = regex.compile(
    r"(?<![\w*)\\=])(\*{1,3}|_{1,3}|==)(?P<content>[^\s*_=](?:[^\n]{0,800}?[^\s*\\])??)\1(?![\w*])"
)
# Emphasis that directly encloses emphasis of another kind: "==**term**==", "_**term**_".
OUTER_EMPHASIS_PATTERN = regex.compile(r"(?<![\w=])(==|_)(?P<content>\*\*[^\n]{1,800}?)\1(?![\w=])")
STRAY_EMPHASIS_PATTERN = regex.compile(
    r"(?<![\d*] ?)\*{2,3}|\*{2,3}(?! ?[\d*])|(?<!_)__(?=\p{L})|^\*(?=\p{L})|(?<=[\p{L}.])\*$"
)
ESCAPE_PATTERN = regex.compile(r"\\(?P<content>[!-/:-@\[\]^_`{}~])")
EMOJI_PATTERN = regex.compile(
    r"(?V1)[[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Co}★☆]--[↔♀♂]]+"
    r"|(?<!\S)(?:[:;]-?[()DP]|<3|xx+)(?=\s*$)"
)


def remove_document_markup(source: SourceText) -> SourceText:
    """Remove the markup that may span lines or contain table separators."""
    source = remove_quote_marks(source)
    if CITATION_PATTERN.search(source.text):
        source = source.replace_matches(INNER_CITATION_PATTERN, "")
    source = source.replace_matches(HIDDEN_PATTERN, "").replace_matches(LINK_LINE_PATTERN, "")
    source = source.replace_matches(FENCE_PATTERN, _mark_code_unreadable)
    source = source.replace_matches(QUOTED_CELL_PATTERN, _unquote_cell)
    source = source.replace_matches(
        FLATTENED_EXPONENT_PATTERN,
        lambda exponent: format_script("^", exponent[0].replace("–", "−")),
    )
    if CARD_LIST_PATTERN.fullmatch(source.text.strip()):
        source = source.replace_matches(CARD_END_PATTERN, "\n")
    source = _convert_formulae(source)
    for pattern in INLINE_WRAPPER_PATTERNS:
        source = source.unwrap_matches(pattern)
    source = source.replace_matches(UNKNOWN_WIKI_MARKUP_PATTERN, UNREADABLE_MARK)
    source = source.replace_matches(LINK_OR_IMAGE_PATTERN, "")
    return _remove_html(source)


def remove_line_markup(line: SourceText) -> SourceText:
    """Remove the markup that looks like a bullet until the line's own bullet is gone."""
    line = line.unwrap_matches(OUTER_EMPHASIS_PATTERN)
    # The second pass removes emphasis nested inside emphasis.
    line = line.unwrap_matches(EMPHASIS_PATTERN).unwrap_matches(EMPHASIS_PATTERN)
    line = line.unwrap_matches(ESCAPE_PATTERN).replace_matches(STRAY_EMPHASIS_PATTERN, "")
    return line.replace_matches(EMOJI_PATTERN, " ")


def replace_latex(text: str) -> str:
    """Return `text` with each LaTeX formula, delimited or bare, in plain Unicode."""
    return _convert_formulae(SourceText.from_notes(text)).text


def _unquote_cell(cell: regex.Match[str]) -> str:
    """Text with both a line break and a tab spans rows, so its marks are the student's own."""
    if "\n" in cell[1] and "\t" in cell[1]:
        return cell[0]
    return cell[1].strip().replace("\n", "; ").replace("\t", " ").replace('""', '"')


def _convert_formulae(source: SourceText) -> SourceText:
    source = source.replace_matches(MATH_FENCE_LINE_PATTERN, _convert_formula)
    source = source.replace_matches(ATTACHED_SCRIPT_PATTERN, _convert_attached_script)
    source = source.replace_matches(MATH_PATTERN, _convert_formula)
    source = source.replace_matches(ESCAPED_BRACKETS_PATTERN, _convert_escaped_brackets)
    return source.replace_matches(BARE_MACRO_PATTERN, _convert_formula)


def _convert_formula(match: regex.Match[str]) -> str:
    return convert_latex(match["latex"])


def _convert_attached_script(match: regex.Match[str]) -> str:
    if match["latex"] in {"^o", "^{o}"}:
        return "°"
    return convert_latex(f"x{match['latex']}").removeprefix("x")


def _convert_escaped_brackets(match: regex.Match[str]) -> str:
    return _convert_formula(match) if FORMULA_HINT_PATTERN.search(match["latex"]) else match[0]


def _mark_code_unreadable(fence: regex.Match[str]) -> str:
    return fence[0] if fence["language"].lower() in READABLE_FENCE_LANGUAGES else UNREADABLE_MARK


def _remove_html(source: SourceText) -> SourceText:
    source = source.replace_matches(
        HTML_SCRIPT_PATTERN,
        lambda match: format_script("^" if match[1].lower() == "sup" else "_", match[2]),
    )
    source = source.replace_matches(
        regex.compile(r"(?i)[,;.]?(?: ?<br ?/?>)++(?= *[^\s|])(?: *(?:\d\.|[-•]) )?"), "; "
    )
    source = source.replace_matches(regex.compile(r"(?i)<br ?/?>"), "")
    return source.replace_matches(HTML_TAG_PATTERN, "").replace_matches(
        regex.compile(r"&#?\w{2,8};"), lambda match: html.unescape(match[0]).replace("\xa0", " ")
    )
