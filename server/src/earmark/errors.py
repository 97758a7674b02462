"""Error codes, their HTTP statuses and the one JSON shape of an error."""

from collections import defaultdict
from enum import StrEnum
from typing import Any, Self

from earmark.schemas import ApiModel


class ErrorCode(StrEnum):
    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_REQUEST = "invalid_request", 422
    BODY_TOO_LARGE = "body_too_large", 413
    UNAUTHORIZED = "unauthorized", 401
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    AGE_RESTRICTED = "age_restricted", 403
    CODE_INCORRECT = "code_incorrect", 400
    CODE_EXPIRED = "code_expired", 400
    MAIL_UNAVAILABLE = "mail_unavailable", 503
    EMAIL_REJECTED = "email_rejected", 422

    NOTES_TOO_SHORT = "notes_too_short", 422
    NOTES_TOO_LONG = "notes_too_long", 422
    NOTES_ONLY_LINKS_OR_IMAGES = "notes_only_links_or_images", 422
    NOTES_NOT_ENGLISH = "notes_not_english", 422
    NOTES_NO_FACTS = "notes_no_facts", 422
    NOTES_PURGED = "notes_purged", 409
    TITLE_BLOCKED = "title_blocked", 422
    UPGRADE_REQUIRED = "upgrade_required", 403
    QUOTA_EXCEEDED = "quota_exceeded", 429
    TOO_MANY_UNFINISHED_SONGS = "too_many_unfinished_songs", 409
    QUEUE_BUSY = "queue_busy", 503
    SONG_NOT_READY = "song_not_ready", 409
    SONG_NOT_FAILED = "song_not_failed", 409
    SONG_HIDDEN = "song_hidden", 409

    MEDIA_URL_EXPIRED = "media_url_expired", 403
    SHARE_UNAVAILABLE = "share_unavailable", 404
    TOO_MANY_PLAYLISTS = "too_many_playlists", 409

    IMPORT_UNSUPPORTED_FORMAT = "import_unsupported_format", 415
    IMPORT_TOO_LARGE = "import_too_large", 413
    IMPORT_TOO_MANY_PAGES = "import_too_many_pages", 422
    IMPORT_ENCRYPTED = "import_encrypted", 422
    IMPORT_NO_TEXT = "import_no_text", 422
    IMPORT_UNREADABLE = "import_unreadable", 422
    IMPORT_TIMEOUT = "import_timeout", 422

    PURCHASE_INVALID = "purchase_invalid", 422
    PURCHASE_EXPIRED = "purchase_expired", 422
    PURCHASE_OTHER_ACCOUNT = "purchase_other_account", 409
    STORE_UNAVAILABLE = "store_unavailable", 503


class ErrorResponse(ApiModel):
    """`message` is for developers. The app chooses its own sentence from `code`."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    """Ends a request with an ErrorResponse. `message` must not quote the user's text."""

    def __init__(
        self, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message
        self.headers = headers


def document_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that can fail with `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[code.status_code].append(code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status_code, status_codes in codes_by_status.items()
    }
