import multiprocessing
import zipfile
from io import BytesIO

import pytest
from reportlab.platypus import HRFlowable, PageBreak

from earmark.imports import limits
from earmark.imports.docx_text import OLE_SIGNATURE
from tests.support.documents import build_paragraph, build_pdf


async def import_file(client, file_name, content):
    return await client.post("/notes/import", files={"file": (file_name, content)})


def build_oversized_archive():
    file = BytesIO()
    with zipfile.ZipFile(file, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("word/document.xml", bytes(limits.MAX_UNPACKED_SIZE_BYTES + 1))
    return file.getvalue()


def build_pages(page_count, text="Cells"):
    return build_pdf(
        *(item for _ in range(page_count) for item in (build_paragraph(text), PageBreak()))
    )


async def test_text_file_saved_on_windows_is_returned_as_plain_text(client):
    response = await import_file(client, "Notes.TXT", "\ufeffCells\r\n- 37°C\r\n".encode())

    assert response.json() == {"text": "Cells\n- 37°C"}


async def test_pdf_text_is_returned(client):
    response = await import_file(client, "notes.pdf", build_pages(1))

    assert response.json() == {"text": "Cells"}


async def test_text_over_the_notes_limit_is_returned_whole(client):
    text = "Iron is a metal. " * 1000 + "End"

    response = await import_file(client, "notes.md", text.encode())

    assert response.json() == {"text": text}


@pytest.mark.parametrize(
    ("file_name", "build_content", "code"),
    [
        ("slides.pptx", lambda: b"PK", "import_unsupported_format"),
        ("large.pdf", lambda: bytes(limits.MAX_FILE_SIZE_BYTES + 1), "import_too_large"),
        ("larger.pdf", lambda: bytes(limits.MAX_FILE_SIZE_BYTES * 2), "import_too_large"),
        ("long.txt", lambda: b"a" * (limits.MAX_CHARACTER_COUNT + 1), "import_too_large"),
        ("packed.docx", build_oversized_archive, "import_too_large"),
        ("book.pdf", lambda: build_pages(limits.MAX_PAGE_COUNT + 1), "import_too_many_pages"),
        (
            "locked.pdf",
            lambda: build_pdf(build_paragraph("Cells"), encrypt="x"),
            "import_encrypted",
        ),
        ("locked.docx", lambda: OLE_SIGNATURE, "import_encrypted"),
        ("scan.pdf", lambda: build_pdf(HRFlowable()), "import_no_text"),
        ("empty.docx", bytes, "import_no_text"),
        ("damaged.pdf", lambda: b"%PDF-1.4 damaged", "import_unreadable"),
        ("damaged.docx", lambda: b"damaged", "import_unreadable"),
        ("utf16.txt", lambda: "Cells".encode("utf-16"), "import_unreadable"),
    ],
)
async def test_refusal_names_its_cause(client, file_name, build_content, code):
    response = await import_file(client, file_name, build_content())

    assert response.json()["code"] == code


async def test_slow_extraction_is_killed_at_the_timeout(client, monkeypatch):
    monkeypatch.setattr("earmark.imports.router.EXTRACTION_TIMEOUT_SECONDS", 0.05)

    response = await import_file(client, "slow.pdf", build_pages(20, "cell " * 800))

    assert response.json()["code"] == "import_timeout"
    assert multiprocessing.active_children() == []
