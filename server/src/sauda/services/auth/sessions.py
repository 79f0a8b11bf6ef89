"""Session tokens: issuing, checking and ending them."""

import uuid
from collections.abc import Sequence

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select

from sauda.domain.enums import ClientStatus
from sauda.domain.session_expiry import compute_session_expiry
from sauda.errors import ApiError, NotFoundError
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.client_session import ClientSession, SignInCode
from sauda.services.array_filter import build_array_filter
from sauda.services.client_events import SESSION_ENDED_EVENT, publish_client_event
from sauda.services.context import get_app_state, get_config, get_now
from sauda.services.transactions import transaction

TOKEN_ALGORITHM = "HS256"
# Built once, since every request runs it.
SELECT_SESSION = select(ClientSession).where(ClientSession.id == bindparam("id"))


class SessionEndedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "SESSION_ENDED", "Your session has ended. Sign in again.")


class AccountBlockedError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "ACCOUNT_BLOCKED", "Your account is blocked. Contact support.")


def create_session(client: Client, device_name: str, *, is_pin_verified: bool) -> ClientSession:
    now = get_now()
    session = ClientSession(
        client=client,
        device_name=device_name,
        is_pin_verified=is_pin_verified,
        created_at=now,
        expires_at=compute_session_expiry(now),
    )
    with transaction():
        db.session.add(session)
        db.session.flush()
    return session


def encode_token(session: ClientSession) -> str:
    # The expiry stays on the session row, which is compared with the app's clock.
    return jwt.encode({"sid": session.id.hex}, get_app_state(_load_signing_key), TOKEN_ALGORITHM)


def decode_session_id(token: str) -> uuid.UUID:
    """Check the signature of `token`, but not whether its session is live."""
    try:
        claims = jwt.decode(token, get_app_state(_load_signing_key), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise SessionEndedError from error
    return uuid.UUID(claims["sid"])


def authenticate_token(token: str, *, requires_pin: bool = True) -> ClientSession:
    """Return the live session of `token`, or raise a 401 or 403 ApiError."""
    session = db.session.scalar(SELECT_SESSION, {"id": decode_session_id(token)})
    if session is None:
        raise SessionEndedError
    if session.client.status is ClientStatus.BLOCKED:
        raise AccountBlockedError
    if session.expires_at <= get_now():
        raise SessionEndedError
    if requires_pin and not session.is_pin_verified:
        raise ApiError(401, "PIN_REQUIRED", "Enter your PIN to continue.")
    return session


def list_sessions(client_id: str) -> Sequence[ClientSession]:
    return db.session.scalars(
        select(ClientSession)
        .where(ClientSession.client_id == client_id, ClientSession.expires_at > get_now())
        .order_by(ClientSession.created_at.desc())
    ).all()


def find_live_session_ids(session_ids: Sequence[uuid.UUID]) -> set[uuid.UUID]:
    """Return those of `session_ids` that have not ended, expired or been blocked."""
    return set(
        db.session.scalars(
            select(ClientSession.id).where(
                build_array_filter(ClientSession.id, session_ids),
                ClientSession.expires_at > get_now(),
                ClientSession.client.has(Client.status == ClientStatus.ACTIVE),
            )
        )
    )


def end_session(client_id: str, session_id: uuid.UUID) -> None:
    if not _delete_sessions(ClientSession.client_id == client_id, ClientSession.id == session_id):
        raise NotFoundError("device")


def end_other_sessions(session: ClientSession) -> None:
    _delete_sessions(ClientSession.client_id == session.client_id, ClientSession.id != session.id)


def end_blocked_sessions() -> None:
    """Expire the sessions of blocked clients.

    The rows stay until the next sweep, so that their devices get 403 and show the blocked screen.
    """
    now = get_now()
    with transaction():
        for session in db.session.scalars(
            select(ClientSession).where(
                ClientSession.client.has(Client.status == ClientStatus.BLOCKED),
                ClientSession.expires_at > now,
            )
        ):
            session.expires_at = now
            _publish_session_end(session.client_id, session.id)


def sweep_expired_sessions() -> None:
    now = get_now()
    with transaction():
        _delete_sessions(ClientSession.expires_at <= now)
        db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_config().secret_key, TOKEN_ALGORITHM)


def _delete_sessions(*conditions: ColumnElement[bool]) -> int:
    with transaction():
        rows = db.session.execute(
            delete(ClientSession)
            .where(*conditions)
            .returning(ClientSession.client_id, ClientSession.id)
        ).all()
        for client_id, session_id in rows:
            _publish_session_end(client_id, session_id)
    return len(rows)


def _publish_session_end(client_id: str, session_id: uuid.UUID) -> None:
    publish_client_event(client_id, SESSION_ENDED_EVENT, {"sessionId": str(session_id)})
