from collections.abc import Iterable
from pathlib import Path
from urllib.parse import quote

from fastapi.responses import FileResponse, Response, StreamingResponse

from earmark.media import stems
from earmark.media.schemas import StemFormat
from earmark.media.wav import stream_wav


class MediaFileResponse(FileResponse):
    chunk_size = 512 * 1024  # Each chunk costs a round trip to the thread pool.


def build_derived_response(
    chunks: Iterable[bytes], size_bytes: int, mime_type: str, method: str
) -> Response:
    return StreamingResponse(
        () if method == "HEAD" else chunks,
        media_type=mime_type,
        headers={"Content-Length": str(size_bytes), "Accept-Ranges": "none"},
    )


def build_body_response(directory: Path, title: str, file_name: str, method: str) -> Response:
    if file_name == stems.ARCHIVE_FILE_NAME:
        archive = stems.build_archive(directory, title)
        return build_derived_response(archive, len(archive), stems.ARCHIVE_MIME_TYPE, method)
    stem = stems.STEMS_BY_FILE_NAME.get(file_name)
    if stem is not None and stem.format is StemFormat.WAV:
        chunks = stream_wav(stem.get_flac_path(directory))
        return build_derived_response(chunks, stem.compute_size(directory), stem.mime_type, method)
    path = directory / file_name
    mime_type = stem.mime_type if stem else "audio/mpeg"
    return MediaFileResponse(path, media_type=mime_type, stat_result=path.stat())


def build_media_response(directory: Path, title: str, file_name: str, method: str) -> Response:
    """Reads file metadata, so call it in a thread."""
    response = build_body_response(directory, title, file_name, method)
    download_name = quote(stems.build_download_name(title, file_name))
    response.headers["Content-Disposition"] = f"attachment; filename*=utf-8''{download_name}"
    return response
