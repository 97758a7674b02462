"""File bytes to notes text. Runs in a subprocess, because the file is untrusted."""

import resource
import sys
from collections.abc import Callable
from pathlib import Path

from earmark.errors import ApiError, ErrorCode
from earmark.imports.docx_text import extract_docx_text
from earmark.imports.limits import MAX_CHARACTER_COUNT, MAX_MEMORY_GROWTH_BYTES
from earmark.imports.pdf_text import extract_pdf_text
from earmark.schemas import UNSTORABLE_CHARACTER_PATTERN


def decode_plain_text(content: bytes) -> str:
    return content.decode("utf-8-sig")


EXTRACTORS: dict[str, Callable[[bytes], str]] = {
    ".txt": decode_plain_text,
    ".md": decode_plain_text,
    ".docx": extract_docx_text,
    ".pdf": extract_pdf_text,
}


def extract_text_with_memory_limit(content: bytes, extension: str) -> str:
    """The limit lasts until the process exits. A PDF does not declare its unpacked size."""
    if sys.platform == "linux":
        page_count = int(Path("/proc/self/statm").read_text().split()[0])
        limit_bytes = page_count * resource.getpagesize() + MAX_MEMORY_GROWTH_BYTES
        resource.setrlimit(resource.RLIMIT_AS, (limit_bytes, limit_bytes))
    return extract_text(content, extension)


def extract_text(content: bytes, extension: str) -> str:
    lines = _run_extractor(content, extension).splitlines() if content else []
    text = "\n".join(line.rstrip() for line in lines).strip("\n")
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ApiError(ErrorCode.IMPORT_UNREADABLE, "text contains NUL characters or surrogates")
    if not text:
        raise ApiError(ErrorCode.IMPORT_NO_TEXT, "file has no text")
    if len(text) > MAX_CHARACTER_COUNT:
        raise ApiError(
            ErrorCode.IMPORT_TOO_LARGE,
            f"text must be at most {MAX_CHARACTER_COUNT} characters, got {len(text)}",
        )
    return text


def _run_extractor(content: bytes, extension: str) -> str:
    try:
        return EXTRACTORS[extension](content)
    except ApiError:
        raise
    except MemoryError:
        raise ApiError(
            ErrorCode.IMPORT_TOO_LARGE,
            f"file needs more than {MAX_MEMORY_GROWTH_BYTES} bytes of memory to unpack",
        ) from None
    except Exception as error:
        # The parsers raise many unrelated types on a damaged file, with messages that quote it.
        raise ApiError(
            ErrorCode.IMPORT_UNREADABLE, f"cannot read as {extension}: {type(error).__name__}"
        ) from None
