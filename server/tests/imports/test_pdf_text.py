from io import BytesIO

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BalancedColumns, Table

from earmark.imports.extraction import extract_text
from tests.support.documents import build_paragraph, build_pdf

ROWS = [["Metal", "Symbol"], ["Iron", "Fe"]]
LONG_TEXT = " ".join(f"Sentence {index} is about the water cycle." for index in range(30))


def extract_lines(*flowables):
    return extract_text(build_pdf(*flowables), ".pdf").splitlines()


def test_headings_and_nested_lists_keep_their_levels():
    lines = extract_lines(
        build_paragraph("Cells", "Heading1"),
        build_paragraph("Nucleus", bullet="-", leftIndent=18),
        build_paragraph("contains DNA", bullet="-", leftIndent=36, bulletIndent=18),
    )

    assert lines == ["# Cells", "- Nucleus", "  - contains DNA"]


def test_wrapped_paragraph_is_one_line():
    assert extract_lines(build_paragraph(LONG_TEXT)) == [LONG_TEXT]


def test_short_lines_stay_separate():
    assert extract_lines(build_paragraph("thick walls<br/>high pressure")) == [
        "thick walls",
        "high pressure",
    ]


def test_ruled_table_keeps_its_cells():
    table = Table(ROWS, style=[("GRID", (0, 0), (-1, -1), 1, "black")])

    assert extract_lines(table) == ["| Metal | Symbol |", "| Iron | Fe |"]


def test_borderless_table_is_separated_by_tabs():
    assert extract_lines(Table(ROWS, colWidths=100)) == ["Metal\tSymbol", "Iron\tFe"]


def test_raised_and_lowered_digits_become_scripts():
    paragraph = build_paragraph("6 x 10<super>23</super> molecules of H<sub>2</sub>O")

    assert extract_lines(paragraph) == ["6 x 10²³ molecules of H₂O"]


def test_two_columns_are_read_one_after_the_other():
    lines = extract_lines(BalancedColumns([build_paragraph(LONG_TEXT)], innerPadding=24))

    assert " ".join(lines).split() == LONG_TEXT.split()


def test_running_header_and_page_numbers_are_removed():
    file = BytesIO()
    canvas = Canvas(file)
    for page_number, text in enumerate(["Iron is a metal", "Neon is a gas"], start=1):
        canvas.drawString(72, 810, "Chemistry")
        canvas.drawString(72, 700, text)
        canvas.drawString(300, 30, f"Page {page_number}")
        canvas.showPage()
    canvas.save()

    assert extract_text(file.getvalue(), ".pdf") == "Chemistry\n\nIron is a metal\nNeon is a gas"


def test_wrapped_cell_of_a_borderless_table_stays_in_its_row():
    table = Table(
        [["Iron", "a magnetic\nmetal"]], colWidths=100, style=[("VALIGN", (0, 0), (-1, -1), "TOP")]
    )

    assert extract_lines(table) == ["Iron\ta magnetic metal"]
