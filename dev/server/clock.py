from datetime import UTC, datetime, timedelta


class DevClock:
    """A running clock that is `offset` ahead of the machine's."""

    def __init__(self, offset: timedelta = timedelta()) -> None:
        self.offset = offset

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_now(self, now: datetime) -> None:
        self.offset = now - datetime.now(UTC)
