import asyncio
from pathlib import PurePath

from fastapi import APIRouter, UploadFile

from earmark.auth.dependencies import DetachedUser
from earmark.dependencies import AppResources
from earmark.errors import ApiError, ErrorCode, document_errors
from earmark.imports.extraction import extract_text_with_memory_limit
from earmark.imports.limits import (
    EXTRACTION_TIMEOUT_SECONDS,
    MAX_FILE_SIZE_BYTES,
    SUPPORTED_EXTENSIONS,
)
from earmark.imports.schemas import ImportedNotes
from earmark.rate_limits import RateLimit, enforce_rate_limit
from earmark.subprocesses import run_in_subprocess

MULTIPART_OVERHEAD_BYTES = 64 * 1024
IMPORT_RATE_LIMIT = RateLimit("imports", max_count=30)

router = APIRouter(tags=["imports"])


@router.post(
    "/notes/import",
    max_body_size=MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=document_errors(
        ErrorCode.IMPORT_UNSUPPORTED_FORMAT,
        ErrorCode.IMPORT_TOO_LARGE,
        ErrorCode.IMPORT_TOO_MANY_PAGES,
        ErrorCode.IMPORT_ENCRYPTED,
        ErrorCode.IMPORT_NO_TEXT,
        ErrorCode.IMPORT_UNREADABLE,
        ErrorCode.IMPORT_TIMEOUT,
        ErrorCode.RATE_LIMITED,
    ),
)
async def import_notes(
    file: UploadFile, user: DetachedUser, resources: AppResources
) -> ImportedNotes:
    """Return the text of a .txt, .md, .docx or text PDF file. Nothing is stored."""
    extension = PurePath(file.filename or "").suffix.lower()
    if extension not in SUPPORTED_EXTENSIONS:
        raise ApiError(
            ErrorCode.IMPORT_UNSUPPORTED_FORMAT,
            f"file name must end in one of {', '.join(SUPPORTED_EXTENSIONS)}",
        )
    content = await file.read()
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise ApiError(
            ErrorCode.IMPORT_TOO_LARGE,
            f"file must be at most {MAX_FILE_SIZE_BYTES} bytes, got {len(content)}",
        )
    await enforce_rate_limit(resources, IMPORT_RATE_LIMIT, user.id)
    try:
        async with asyncio.timeout(EXTRACTION_TIMEOUT_SECONDS):
            text = await run_in_subprocess(extract_text_with_memory_limit, content, extension)
    except TimeoutError:
        raise ApiError(
            ErrorCode.IMPORT_TIMEOUT, f"extraction exceeded {EXTRACTION_TIMEOUT_SECONDS} seconds"
        ) from None
    return ImportedNotes(text=text)
