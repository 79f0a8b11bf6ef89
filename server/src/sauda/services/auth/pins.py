"""The 4-digit PIN, which is the second factor of a sign-in."""

import hmac
import math
from collections.abc import Callable
from datetime import timedelta

import bcrypt
from gevent import get_hub
from sqlalchemy import select

from sauda.errors import ApiError
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.client_session import ClientSession
from sauda.services.auth.sessions import end_other_sessions, end_session
from sauda.services.auth.wrong_secret import build_wrong_secret_error
from sauda.services.context import get_config, get_now
from sauda.services.transactions import transaction

MAX_PIN_TRIES = 5
PIN_LOCK_DURATION = timedelta(minutes=15)
MAX_RESET_SESSION_AGE = timedelta(minutes=10)


def set_first_pin(session: ClientSession, pin: str) -> None:
    with transaction():
        client = _lock_client(session.client_id)
        if client.pin_hash is not None:
            raise ApiError(409, "PIN_ALREADY_SET", "You already have a PIN. Enter it to continue.")
        client.pin_hash = _hash_pin(pin)
        session.is_pin_verified = True


def verify_pin(session: ClientSession, pin: str) -> None:
    _check_secret(session, "pin", "PIN", lambda client: _is_right_pin(client, pin))
    with transaction():
        session.is_pin_verified = True


def change_pin(session: ClientSession, current_pin: str, pin: str) -> None:
    _check_secret(session, "currentPin", "PIN", lambda client: _is_right_pin(client, current_pin))
    _replace_pin(session, pin)


def reset_pin(session: ClientSession, pan: str, pin: str) -> None:
    """Replace a forgotten PIN, given the account's PAN and a session from a fresh code."""
    if session.is_pin_verified or get_now() - session.created_at > MAX_RESET_SESSION_AGE:
        raise ApiError(409, "FRESH_CODE_REQUIRED", "Ask for a new code to reset your PIN.")
    _check_secret(
        session, "pan", "PAN", lambda client: hmac.compare_digest(client.pan, pan.upper())
    )
    _replace_pin(session, pin)


def _check_secret(
    session: ClientSession, field_name: str, label: str, is_right: Callable[[Client], bool]
) -> None:
    """Spend one of the client's tries, under a row lock that serialises parallel guesses."""
    with transaction():
        client = _lock_client(session.client_id)
        _refuse_while_locked(client)
        if is_right(client):
            client.failed_pin_count = 0
            return
        client.failed_pin_count += 1
        if client.failed_pin_count >= MAX_PIN_TRIES:
            client.failed_pin_count = 0
            client.pin_locked_until = get_now() + PIN_LOCK_DURATION
            end_session(client.id, session.id)

    # Raised after the commit, so that the failed try is counted.
    _refuse_while_locked(client)
    remaining_tries = MAX_PIN_TRIES - client.failed_pin_count
    raise build_wrong_secret_error(f"WRONG_{label}", field_name, label, remaining_tries)


def _refuse_while_locked(client: Client) -> None:
    now = get_now()
    if client.pin_locked_until is not None and client.pin_locked_until > now:
        raise ApiError(
            429,
            "PIN_LOCKED",
            "Too many wrong tries. PIN entry is locked for 15 minutes.",
            retry_after_seconds=math.ceil((client.pin_locked_until - now).total_seconds()),
        )


def _replace_pin(session: ClientSession, pin: str) -> None:
    pin_hash = _hash_pin(pin)
    with transaction():
        session.client.pin_hash = pin_hash
        session.is_pin_verified = True
        end_other_sessions(session)


def _lock_client(client_id: str) -> Client:
    # FOR NO KEY UPDATE, so that inserting the client's orders does not wait for bcrypt.
    return db.session.scalars(
        select(Client)
        .where(Client.id == client_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).one()


def _hash_pin(pin: str) -> str:
    # bcrypt runs in gevent's thread pool, or it would stall every other request of the worker.
    salt = bcrypt.gensalt(get_config().pin_hash_rounds)
    return get_hub().threadpool.apply(bcrypt.hashpw, (pin.encode(), salt)).decode()


def _is_right_pin(client: Client, pin: str) -> bool:
    if client.pin_hash is None:
        raise ApiError(409, "PIN_NOT_SET", "Set a PIN first.")
    return get_hub().threadpool.apply(bcrypt.checkpw, (pin.encode(), client.pin_hash.encode()))
