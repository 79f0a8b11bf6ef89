from datetime import UTC, datetime


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)
