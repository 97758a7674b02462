from fastapi import APIRouter

from earmark.catalog.schemas import Catalog, ImportLimits, LengthLimit, TierDescription
from earmark.engine.options import MAX_DURATION_SECONDS
from earmark.imports.limits import MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT, SUPPORTED_EXTENSIONS
from earmark.moderation.schemas import MAX_HELP_MESSAGE_LENGTH, MAX_REPORT_COMMENT_LENGTH
from earmark.schemas import MAX_TITLE_LENGTH
from earmark.songs.enums import Subject
from earmark.users.schemas import MAX_DISPLAY_NAME_LENGTH
from earmark.users.tiers import TIER_LIMITS

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
async def get_catalog() -> Catalog:
    """Return the choices and limits that the app's forms use."""
    return Catalog(
        subjects=list(Subject),
        tiers=[TierDescription(tier=tier, limits=limits) for tier, limits in TIER_LIMITS.items()],
        length_limits=[
            LengthLimit(length_option=option, max_duration_seconds=seconds)
            for option, seconds in MAX_DURATION_SECONDS.items()
        ],
        import_limits=ImportLimits(
            max_file_size_bytes=MAX_FILE_SIZE_BYTES,
            max_page_count=MAX_PAGE_COUNT,
            extensions=list(SUPPORTED_EXTENSIONS),
        ),
        max_title_length=MAX_TITLE_LENGTH,
        max_display_name_length=MAX_DISPLAY_NAME_LENGTH,
        max_report_comment_length=MAX_REPORT_COMMENT_LENGTH,
        max_help_message_length=MAX_HELP_MESSAGE_LENGTH,
    )
