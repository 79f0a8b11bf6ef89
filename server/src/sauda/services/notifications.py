"""The inbox. `notification_mail` repeats each of its messages by e-mail."""

from datetime import timedelta
from typing import Any

from sqlalchemy import delete, func, select, update

from sauda.models.base import db
from sauda.models.notification import Notification, NotificationKind
from sauda.models.order import Order
from sauda.schemas.notification import NotificationSchema
from sauda.services.client_events import publish_client_event
from sauda.services.context import get_now
from sauda.services.paging import build_page
from sauda.services.transactions import transaction

NOTIFICATION_EVENT = "notification"
NOTIFICATION_SCHEMA = NotificationSchema()
PAGE_SIZE = 30
RETENTION = timedelta(days=90)


def notify_client(
    client_id: str,
    kind: NotificationKind,
    token: int,
    title: str,
    body: str,
    order: Order | None = None,
) -> None:
    """Add a message in the enclosing transaction, so that it exists only if its cause does."""
    now = get_now()
    notification = Notification(
        client_id=client_id,
        kind=kind,
        token=token,
        title=title,
        body=body,
        order=order,
        created_at=now,
        mail_due_at=now,
    )
    db.session.add(notification)
    db.session.flush()
    publish_client_event(client_id, NOTIFICATION_EVENT, NOTIFICATION_SCHEMA.dump(notification))


def list_notifications(client_id: str, cursor: int | None = None) -> dict[str, Any]:
    query = select(Notification).filter_by(client_id=client_id).order_by(Notification.id.desc())
    if cursor is not None:
        query = query.where(Notification.id < cursor)
    return build_page(db.session.scalars(query.limit(PAGE_SIZE + 1)), PAGE_SIZE, lambda row: row.id)


def count_unread(client_id: str) -> int:
    query = select(func.count()).where(Notification.client_id == client_id, ~Notification.is_read)
    return db.session.scalars(query).one()


def mark_read(client_id: str, last_id: int) -> None:
    """Mark messages up to `last_id` only, since a later one may not have been shown yet."""
    with transaction():
        db.session.execute(
            update(Notification)
            .filter_by(client_id=client_id, is_read=False)
            .where(Notification.id <= last_id)
            .values(is_read=True)
        )


def delete_old_notifications() -> None:
    with transaction():
        db.session.execute(
            delete(Notification).where(Notification.created_at < get_now() - RETENTION)
        )
