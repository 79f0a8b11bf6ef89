from celery import shared_task

from sauda.services.auth import codes


@shared_task(name="deliver_code", expires=codes.CODE_LIFETIME_SECONDS)
def deliver_code(client_id: str) -> None:
    codes.deliver_code(client_id)
