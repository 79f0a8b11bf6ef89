import ssl
from dataclasses import dataclass, field
from datetime import time


@dataclass(frozen=True)
class SessionSettings:
    host: str
    port: int
    sender_comp_id: str
    target_comp_id: str
    heartbeat_seconds: int
    daily_reset_time: time | None
    """The IST time at which sequence numbers return to 1. None resets them at every logon."""
    password: str | None = field(default=None, repr=False)
    tls_context: ssl.SSLContext | None = None

    @property
    def session_id(self) -> str:
        return f"{self.sender_comp_id}->{self.target_comp_id}"

    @property
    def is_persistent(self) -> bool:
        """Whether sequence numbers outlast a connection, so that a gap is filled by a resend."""
        return self.daily_reset_time is not None
