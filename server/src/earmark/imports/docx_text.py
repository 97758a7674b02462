"""Headings, lists and tables of a Word document as Markdown."""

import re
import zipfile
from collections import Counter
from collections.abc import Iterator
from io import BytesIO
from string import ascii_lowercase
from typing import Any

import docx
from docx.document import Document
from docx.oxml.table import CT_Tbl

from earmark.errors import ApiError, ErrorCode
from earmark.imports.docx_runs import read_paragraph_text
from earmark.imports.limits import MAX_UNPACKED_SIZE_BYTES
from earmark.imports.markdown import format_heading, format_list_item, format_table

# Word stores a password-protected document in an OLE container instead of a ZIP archive.
OLE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
BLOCKS_XPATH = "./w:p | ./w:tbl | ./w:sdt/w:sdtContent/w:p | ./w:sdt/w:sdtContent/w:tbl"
# A text box is stored twice, the second time for older versions of Word.
TEXT_BOX_XPATH = ".//w:txbxContent[not(ancestor::*[local-name()='Fallback'])]/w:p"


def extract_docx_text(content: bytes) -> str:
    if content.startswith(OLE_SIGNATURE):
        raise ApiError(ErrorCode.IMPORT_ENCRYPTED, "document is password-protected")
    with zipfile.ZipFile(BytesIO(content)) as archive:
        unpacked_size_bytes = sum(entry.file_size for entry in archive.infolist())
    if unpacked_size_bytes > MAX_UNPACKED_SIZE_BYTES:
        raise ApiError(
            ErrorCode.IMPORT_TOO_LARGE,
            f"unpacked size must be at most {MAX_UNPACKED_SIZE_BYTES}, got {unpacked_size_bytes}",
        )
    text = "\n".join(DocumentFormatter(docx.Document(BytesIO(content))).format_blocks())
    return re.sub(r"\n{3,}", "\n\n", text)


class DocumentFormatter:
    def __init__(self, document: Document) -> None:
        self._document = document
        self._styles = {style.style_id: style for style in document.styles}
        self._item_counts: Counter[tuple[int, int]] = Counter()
        self._has_title = bool(document.element.xpath(".//w:pStyle[@w:val='Title']"))

    def format_blocks(self) -> Iterator[str]:
        for element in self._document.element.body.xpath(BLOCKS_XPATH):
            if isinstance(element, CT_Tbl):
                yield _format_table(_read_table_rows(element))
            else:
                yield from map(self._format_paragraph, [element, *element.xpath(TEXT_BOX_XPATH)])

    def _format_paragraph(self, paragraph: Any) -> str:
        text = read_paragraph_text(paragraph)
        style = self._styles.get(paragraph.style)
        style_name = (style.name or "") if style else ""
        if not text.strip() or style_name.lower().startswith("toc"):
            return ""
        if heading := re.fullmatch(r"Title|Heading (\d)", style_name):
            return format_heading(text.replace("**", ""), int(heading[1] or 0) + self._has_title)
        sources = [paragraph, style.element] if style else [paragraph]
        list_id = _read_list_property(sources, "numId")
        if not list_id:
            return text
        level = _read_list_property(sources, "ilvl")
        # The built-in styles "List Bullet 2" and "List Number 2" are separate one-level lists.
        style_level = re.fullmatch(r"List \w+ (\d)", style_name)
        depth = int(style_level[1]) - 1 if style_level else level
        return format_list_item(text, depth, self._build_marker(list_id, level))

    def _build_marker(self, list_id: int, level: int) -> str:
        number_formats = self._document.part.numbering_part.element.xpath(
            f"./w:abstractNum[@w:abstractNumId=../w:num[@w:numId={list_id}]/w:abstractNumId/@w:val]"
            f"/w:lvl[@w:ilvl={level}]/w:numFmt/@w:val"
        )
        self._item_counts[list_id, level] += 1
        del self._item_counts[list_id, level + 1]
        number = self._item_counts[list_id, level]
        if number_formats in ([], ["bullet"], ["none"]):
            return "-"
        is_lettered = number_formats[0].endswith("Letter") and number <= len(ascii_lowercase)
        return f"{ascii_lowercase[number - 1]})" if is_lettered else f"{number}."


def _read_list_property(elements: list[Any], name: str) -> int:
    path = f"./w:pPr/w:numPr/w:{name}/@w:val"
    return next((int(value) for element in elements for value in element.xpath(path)), 0)


def _format_table(rows: list[list[str]]) -> str:
    header = [cell for row in rows[:1] for cell in row if cell]
    is_bold = bool(header) and all(re.fullmatch(r"\*\*[^*]+\*\*", cell) for cell in header)
    return format_table(rows, has_bold_header=is_bold)


def _read_table_rows(table: CT_Tbl) -> list[list[str]]:
    """A merged cell is repeated in each row and column that it covers."""
    rows: list[list[str]] = []
    for row in table.tr_lst:
        cells = [""] * row.grid_before
        for cell in row.tc_lst:
            if cell.vMerge == "continue" and rows and len(cells) < len(rows[-1]):
                text = rows[-1][len(cells)]
            else:
                paragraphs = (read_paragraph_text(element) for element in cell.xpath(".//w:p"))
                text = "\n".join(filter(None, map(str.strip, paragraphs)))
            cells += [re.sub(r"(?<![.,;:?!])\n", "; ", text)] * cell.grid_span
        rows.append(cells)
    return rows
