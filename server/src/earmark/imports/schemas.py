from earmark.schemas import ApiModel


class ImportedNotes(ApiModel):
    """The whole text of the file, also when it is over the caller's notes limit."""

    text: str
