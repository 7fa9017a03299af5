from collections.abc import Sequence

from hanaseba.schemas import ApiModel


class ContentFault(ApiModel):
    file: str
    """Relative to the content directory."""
    field: str
    """Such as steps[2].target.reading; empty for a fault of the whole file."""
    message: str

    def __str__(self) -> str:
        return ": ".join(part for part in (self.file, self.field, self.message) if part)


class ContentError(Exception):
    def __init__(self, faults: Sequence[ContentFault]) -> None:
        super().__init__("\n".join(str(fault) for fault in faults))
        self.faults = list(faults)
