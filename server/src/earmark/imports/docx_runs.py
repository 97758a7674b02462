"""The text of one Word paragraph, with the formatting that carries meaning.

python-docx's own `Paragraph.text` omits equations and tracked insertions, keeps struck-out text
and flattens "m²" to "m2", so this walks the XML elements.
"""

import re
from collections.abc import Iterator
from itertools import groupby
from typing import Any

from docx.oxml.ns import qn
from docx.text.font import Font

from earmark.engine.notes.layout.latex import convert_latex, format_script
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK

SKIPPED_TAGS = {qn("w:pPr"), qn("w:del"), qn("w:moveFrom")}
RUN_CHARACTERS = {qn("w:tab"): "\t", qn("w:br"): "\n", qn("w:cr"): "\n", qn("w:noBreakHyphen"): "-"}
# AutoCorrect turns "-->" and "==>" into these Wingdings and Symbol characters.
SYMBOL_CHARACTERS = {"F0E0": "→", "F0E8": "→", "F0AE": "→", "F0B0": "°", "F0B4": "×"}
LATEX_TEMPLATES = {
    qn("m:f"): r"\frac{<num>}{<den>}",
    qn("m:sSup"): "<e>^{<sup>}",
    qn("m:sSub"): "<e>_{<sub>}",
    qn("m:sSubSup"): "<e>_{<sub>}^{<sup>}",
    qn("m:rad"): r"\sqrt[<deg>]{<e>}",
    qn("m:d"): "(<e>)",
    qn("m:func"): "<fName> <e>",
}


def read_paragraph_text(paragraph: Any) -> str:
    parts = []
    for is_bold, runs in groupby(_read_runs(paragraph), key=lambda run: run[1]):
        text = "".join(run_text for run_text, _ in runs)
        parts.append(re.sub(r"\S(?:.*\S)?", r"**\g<0>**", text) if is_bold else text)
    return "".join(parts)


def _read_runs(parent: Any) -> Iterator[tuple[str, bool]]:
    """Yield each run's text and whether it is bold."""
    for element in parent:
        if element.tag == qn("m:oMath"):
            yield convert_latex(_convert_math_to_latex(element)), False
        elif element.tag == qn("w:r"):
            font = Font(element)
            text = "".join(_read_run_content(child) for child in element)
            if text.strip() and (font.superscript or font.subscript):
                script = format_script("^" if font.superscript else "_", text)
                text = text.replace(text.strip(), script)
            if text and not (font.strike or font.double_strike or font.hidden):
                yield text, bool(font.bold)
        elif element.tag not in SKIPPED_TAGS:
            yield from _read_runs(element)


def _read_run_content(element: Any) -> str:
    if element.tag == qn("w:sym"):
        return SYMBOL_CHARACTERS.get(element.get(qn("w:char")), UNREADABLE_MARK)
    return (element.text or "") if element.tag == qn("w:t") else RUN_CHARACTERS.get(element.tag, "")


def _convert_math_to_latex(parent: Any) -> str:
    return "".join(_convert_math_element(child) for child in parent if not child.tag.endswith("Pr"))


def _convert_math_element(element: Any) -> str:
    def convert_argument(placeholder: re.Match[str]) -> str:
        return ",".join(map(_convert_math_to_latex, element.findall(qn(f"m:{placeholder[1]}"))))

    text = "".join(child.text or "" for child in element.iter(qn("m:t")))
    if element.tag == qn("m:r") or not text:
        return text.replace("%", r"\%")
    has_other_brackets = element.find(f"{qn('m:dPr')}/{qn('m:begChr')}") is not None
    if element.tag not in LATEX_TEMPLATES or has_other_brackets:
        return UNREADABLE_MARK
    return re.sub(r"<(\w+)>", convert_argument, LATEX_TEMPLATES[element.tag])
