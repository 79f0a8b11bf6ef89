"""E-mails each notification.

The queue is the notifications table, so neither Redis nor the mail server can delay the
transaction that notifies, and an outage of either loses no e-mail.
"""

import logging
import time
from datetime import datetime, timedelta

from limits import RateLimitItemPerHour
from sqlalchemy import bindparam, select

from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.notification import Notification
from sauda.services.advisory_locks import try_advisory_lock
from sauda.services.context import get_dependencies, get_now
from sauda.services.rate_limits import limiter
from sauda.services.transactions import transaction

logger = logging.getLogger(__name__)

MAIL_LOCK_KEY = 0x4D41494C
# Counted for each kind, so that a burst of rejections cannot crowd out a square-off.
MAIL_LIMIT = RateLimitItemPerHour(20, 1, "notification-mail")
MAX_RUN_SECONDS = 10
MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_AGE = timedelta(hours=1)

SELECT_NEXT_DUE = (
    select(Notification, Client.email)
    .join(Client)
    .where(Notification.mail_due_at <= bindparam("now"))
    .order_by(Notification.mail_due_at)
    .limit(1)
)


def send_due_mail() -> None:
    """Send for up to MAX_RUN_SECONDS. Return at once if another process is already doing so.

    A slow mail server thus occupies one worker process, and never those that run jobs and scans.
    """
    deadline = time.monotonic() + MAX_RUN_SECONDS
    with try_advisory_lock(MAIL_LOCK_KEY) as is_acquired:
        while is_acquired and time.monotonic() < deadline:
            row = db.session.execute(SELECT_NEXT_DUE, {"now": get_now()}).first()
            if row is None:
                return
            _attempt_delivery(*row)


def _attempt_delivery(notification: Notification, address: str | None) -> None:
    # Committed first, so that a message that crashes the worker does not block the later ones.
    with transaction():
        notification.mail_due_at = _calculate_retry_time(notification)
    limit_key = (notification.client_id, notification.kind)
    if address and limiter.limiter.test(MAIL_LIMIT, *limit_key):
        try:
            get_dependencies().mail_sender.send_mail(address, notification.title, notification.body)
        except OSError as error:
            logger.warning(
                "Could not mail notification id=%s (%s); retry_at=%s",
                *(notification.id, type(error).__name__, notification.mail_due_at),
            )
            return
        limiter.limiter.hit(MAIL_LIMIT, *limit_key)
    with transaction():
        notification.mail_due_at = None


def _calculate_retry_time(notification: Notification) -> datetime | None:
    """Wait as long as the notification has existed, which doubles the delay at each attempt."""
    now = get_now()
    age = now - notification.created_at
    return None if age > MAX_RETRY_AGE else now + max(age, MIN_RETRY_DELAY)
