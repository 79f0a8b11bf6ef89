from celery import shared_task

from sauda.services.jobs import scheduler


# A poll that waited in the queue is superseded by a later one.
@shared_task(name="run_due_jobs", expires=30)
def run_due_jobs() -> None:
    scheduler.run_due_jobs()
