"""One-time sign-in codes.

Tries and lockouts are counted for every client ID, whether it exists or not, so that no reply
tells a known ID from an unknown one.
"""

import hmac
import logging
import math
import secrets
import time
from datetime import timedelta

from limits import RateLimitItem, RateLimitItemPerDay, RateLimitItemPerSecond
from sqlalchemy import delete, func, select

from sauda.domain.enums import ClientStatus
from sauda.errors import ApiError
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.client_session import ClientSession, SignInCode
from sauda.services.auth.sessions import AccountBlockedError, create_session
from sauda.services.auth.wrong_secret import build_wrong_secret_error
from sauda.services.context import get_config, get_dependencies, get_now
from sauda.services.rate_limits import limiter
from sauda.services.task_queue import enqueue_task
from sauda.services.transactions import transaction

logger = logging.getLogger(__name__)

CODE_LIFETIME_SECONDS = 300
LOCKOUT_SECONDS = 60
TRY_LIMIT = RateLimitItemPerSecond(3, CODE_LIFETIME_SECONDS, "code-tries")
LOCKOUT_LIMIT = RateLimitItemPerSecond(1, LOCKOUT_SECONDS, "code-lockout")
SEND_LIMITS = (
    RateLimitItemPerSecond(5, 600, "code-sends"),
    RateLimitItemPerDay(30, 1, "code-sends"),
)


def request_code(client_id: str) -> None:
    """Withdraw the client's current code and queue the delivery of a new one."""
    with transaction():
        _lock_client_id(client_id)
        _refuse_during_lockout(client_id)
        for limit in SEND_LIMITS:
            if not limiter.limiter.hit(limit, client_id):
                raise ApiError(
                    429,
                    "TOO_MANY_CODES",
                    "You have asked for too many codes. Wait before you ask again.",
                    retry_after_seconds=_get_seconds_until_reset(limit, client_id),
                )
        _withdraw_code(client_id)
    enqueue_task("deliver_code", client_id)


def deliver_code(client_id: str) -> None:
    """Create a code and send it by SMS and e-mail.

    The worker creates it, so that it never passes through the task queue.
    """
    client = db.session.get(Client, client_id)
    if client is None:
        return

    code = f"{secrets.randbelow(10**6):06d}"
    expires_at = get_now() + timedelta(seconds=CODE_LIFETIME_SECONDS)
    with transaction():
        _lock_client_id(client_id)
        code_hash = _hash_code(client_id, code)
        db.session.merge(
            SignInCode(client_id=client_id, code_hash=code_hash, expires_at=expires_at)
        )

    text = f"{code} is your Sauda sign-in code. It works for 5 minutes. Never share it."
    dependencies = get_dependencies()
    # One channel's failure must not stop the other. Only the exception's type is logged,
    # because its message can quote the text.
    if client.phone_number:
        try:
            dependencies.sms_sender.send_sms(client.phone_number, text)
        except OSError as error:
            logger.error("SMS to client_id=%s failed: %s", client_id, type(error).__name__)
    if client.email:
        try:
            dependencies.mail_sender.send_mail(client.email, "Your Sauda sign-in code", text)
        except OSError as error:
            logger.error("Mail to client_id=%s failed: %s", client_id, type(error).__name__)


def verify_code(client_id: str, code: str, device_name: str) -> ClientSession:
    """Spend a right code on a session that opens only the PIN routes."""
    with transaction():
        _lock_client_id(client_id)
        _refuse_during_lockout(client_id)
        stored_code = db.session.get(SignInCode, client_id)
        if (
            stored_code is not None
            and stored_code.expires_at > get_now()
            and hmac.compare_digest(stored_code.code_hash, _hash_code(client_id, code))
        ):
            client = db.session.get_one(Client, client_id)
            if client.status is ClientStatus.BLOCKED:
                raise AccountBlockedError
            _withdraw_code(client_id)
            return create_session(client, device_name, is_pin_verified=False)
        error = _record_wrong_code(client_id)
    # Raised after the commit, which a withdrawn code needs.
    raise error


def _record_wrong_code(client_id: str) -> ApiError:
    limiter.limiter.hit(TRY_LIMIT, client_id)
    remaining_tries = limiter.limiter.get_window_stats(TRY_LIMIT, client_id).remaining
    if remaining_tries > 0:
        return build_wrong_secret_error("WRONG_CODE", "code", "code", remaining_tries)

    limiter.limiter.hit(LOCKOUT_LIMIT, client_id)
    _withdraw_code(client_id)
    message = "That code is not right. Wait a minute, then ask for a new code."
    return ApiError(422, "WRONG_CODE", message, {"code": message}, LOCKOUT_SECONDS)


def _refuse_during_lockout(client_id: str) -> None:
    if not limiter.limiter.test(LOCKOUT_LIMIT, client_id):
        raise ApiError(
            429,
            "CODE_LOCKED",
            "Too many wrong codes. Wait a minute, then ask for a new code.",
            retry_after_seconds=_get_seconds_until_reset(LOCKOUT_LIMIT, client_id),
        )


def _withdraw_code(client_id: str) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.client_id == client_id))
    limiter.limiter.clear(TRY_LIMIT, client_id)


def _lock_client_id(client_id: str) -> None:
    """Serialise parallel guesses. An unknown `client_id` has no row to lock."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(client_id, 0))))


def _get_seconds_until_reset(limit: RateLimitItem, client_id: str) -> int:
    reset_time = limiter.limiter.get_window_stats(limit, client_id).reset_time
    return max(1, math.ceil(reset_time - time.time()))


def _hash_code(client_id: str, code: str) -> str:
    # A keyed hash, because an unkeyed hash of six digits is reversed in a second.
    key = get_config().secret_key.encode()
    return hmac.new(key, f"sign-in-code:{client_id}:{code}".encode(), "sha256").hexdigest()
