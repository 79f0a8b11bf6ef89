from datetime import datetime, time, timedelta

from sauda.domain.time import combine_ist, get_ist_date

MAX_SESSION_DURATION = timedelta(hours=8)
DAILY_EXPIRY_TIME = time(6, 0)


def compute_session_expiry(signed_in_at: datetime) -> datetime:
    """Return the earlier of 8 hours after `signed_in_at` and the next 06:00 IST."""
    daily_expiry = combine_ist(get_ist_date(signed_in_at), DAILY_EXPIRY_TIME)
    if daily_expiry <= signed_in_at:
        daily_expiry += timedelta(days=1)
    return min(signed_in_at + MAX_SESSION_DURATION, daily_expiry)
