import docx
import pytest
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls

from earmark.imports.extraction import extract_text
from tests.support.documents import save_docx


@pytest.fixture
def document():
    return docx.Document()


def extract_lines(document):
    return extract_text(save_docx(document), ".docx").splitlines()


def add_table(document, rows):
    table = document.add_table(len(rows), len(rows[0]))
    for table_row, row in zip(table.rows, rows, strict=True):
        for cell, text in zip(table_row.cells, row, strict=True):
            cell.text = text
    return table


def test_headings_and_nested_lists_keep_their_levels(document):
    document.add_heading("Cells", level=2)
    document.add_paragraph("Nucleus", style="List Bullet")
    document.add_paragraph("contains DNA", style="List Bullet 2")

    assert extract_lines(document) == ["## Cells", "- Nucleus", "  - contains DNA"]


def test_numbered_list_keeps_its_numbers(document):
    document.add_paragraph("Filter", style="List Number")
    document.add_paragraph("Evaporate", style="List Number")

    assert extract_lines(document) == ["1. Filter", "2. Evaporate"]


def test_table_stays_between_its_paragraphs(document):
    document.add_paragraph("Before")
    add_table(document, [["Metal", "Symbol"], ["Iron", "Fe"]])
    document.add_paragraph("After")

    assert extract_lines(document) == [
        "Before",
        "",
        "| Metal | Symbol |",
        "| Iron | Fe |",
        "",
        "After",
    ]


def test_merged_cell_is_repeated_in_each_row(document):
    table = add_table(document, [["Proton", "1"], ["Neutron", ""]])
    table.cell(0, 1).merge(table.cell(1, 1))

    assert extract_lines(document) == ["| Proton | 1 |", "| Neutron | 1 |"]


@pytest.mark.parametrize(
    ("font_property", "expected"),
    [("superscript", "10²"), ("subscript", "10₂"), ("strike", "10"), ("hidden", "10")],
)
def test_run_formatting_keeps_its_meaning(document, font_property, expected):
    run = document.add_paragraph("10").add_run("2")
    setattr(run.font, font_property, True)

    assert extract_lines(document) == [expected]


def test_bold_text_stays_emphasized(document):
    document.add_paragraph("Cells need").add_run(" oxygen").bold = True

    assert extract_lines(document) == ["Cells need **oxygen**"]


def test_equation_keeps_its_grouping(document):
    paragraph_xml = (
        f"<w:p {nsdecls('w', 'm')}><m:oMath><m:r><m:t>a=</m:t></m:r><m:f>"
        "<m:num><m:r><m:t>v-u</m:t></m:r></m:num><m:den><m:r><m:t>t</m:t></m:r></m:den>"
        "</m:f></m:oMath></w:p>"
    )
    document.element.body.insert(0, parse_xml(paragraph_xml))

    assert extract_lines(document) == ["a = (v − u)/t"]


def test_tracked_changes_are_accepted(document):
    paragraph_xml = (
        f"<w:p {nsdecls('w')}><w:del><w:r><w:delText>1915</w:delText></w:r></w:del>"
        "<w:ins><w:r><w:t>1914</w:t></w:r></w:ins></w:p>"
    )
    document.element.body.insert(0, parse_xml(paragraph_xml))

    assert extract_lines(document) == ["1914"]


def test_bold_first_row_is_a_header(document):
    for cell in add_table(document, [["Crop", "Pest"], ["Rose", "Aphid"]]).rows[0].cells:
        cell.paragraphs[0].runs[0].bold = True

    assert extract_lines(document)[1] == "| --- | --- |"
