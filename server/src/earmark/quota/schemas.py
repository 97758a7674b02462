from datetime import datetime

from earmark.schemas import ApiModel


class Quota(ApiModel):
    daily_count: int
    remaining_count: int
    resets_at: datetime
