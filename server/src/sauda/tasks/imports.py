import uuid

from celery import shared_task

from sauda.services.imports import jobs


# An import can be repeated safely, so one whose worker dies goes back on the queue.
@shared_task(name="run_import_job", acks_late=True, reject_on_worker_lost=True)
def run_import_job(job_id: str) -> None:
    jobs.run_import_job(uuid.UUID(job_id))
