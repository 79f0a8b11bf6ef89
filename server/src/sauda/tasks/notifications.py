from celery import shared_task

from sauda.services import notifications


@shared_task(name="mail_notification", autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def mail_notification(notification_id: int) -> None:
    notifications.mail_notification(notification_id)
