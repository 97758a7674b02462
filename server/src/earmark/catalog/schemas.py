from earmark.engine.options import LengthOption
from earmark.schemas import ApiModel
from earmark.songs.enums import Subject
from earmark.users.tiers import Tier, TierLimits


class TierDescription(ApiModel):
    tier: Tier
    limits: TierLimits


class LengthLimit(ApiModel):
    length_option: LengthOption
    max_duration_seconds: int


class ImportLimits(ApiModel):
    max_file_size_bytes: int
    max_page_count: int
    extensions: list[str]


class Catalog(ApiModel):
    subjects: list[Subject]
    tiers: list[TierDescription]
    length_limits: list[LengthLimit]
    import_limits: ImportLimits
    max_title_length: int
    max_display_name_length: int
    max_report_comment_length: int
    max_help_message_length: int
