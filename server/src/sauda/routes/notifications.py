from typing import Any

from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.schemas.notification import (
    NotificationListSchema,
    NotificationQuerySchema,
    ReadMarkSchema,
    UnreadCountSchema,
)
from sauda.services import notifications

blueprint = create_client_blueprint("notifications")


@blueprint.get("/notifications")
@blueprint.arguments(NotificationQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NotificationListSchema)
def list_notifications(cursor: int | None = None) -> dict[str, Any]:
    """List the inbox of the last 90 days, newest first."""
    return notifications.list_notifications(get_current_client().id, cursor)


@blueprint.get("/notifications/unread")
@blueprint.response(200, UnreadCountSchema)
def count_unread() -> dict[str, int]:
    """Count the unread messages."""
    return {"unread_count": notifications.count_unread(get_current_client().id)}


@blueprint.post("/notifications/read")
@blueprint.arguments(ReadMarkSchema, as_kwargs=True)
@blueprint.response(200, UnreadCountSchema)
def mark_read(last_id: int) -> dict[str, int]:
    """Mark every message up to `lastId` as read."""
    client_id = get_current_client().id
    notifications.mark_read(client_id, last_id)
    return {"unread_count": notifications.count_unread(client_id)}
