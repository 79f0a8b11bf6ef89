from celery import shared_task

from sauda.services import notification_mail


# Expires before a poll of the jobs, so that a backlog of slow mail polls cannot displace those.
@shared_task(name="send_due_mail", expires=5)
def send_due_mail() -> None:
    notification_mail.send_due_mail()
