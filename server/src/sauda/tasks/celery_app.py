import gc
from typing import Any

from celery import Celery, Task
from flask import Flask

from sauda.config import Config

TASK_MODULES = (
    "sauda.tasks.auth",
    "sauda.tasks.imports",
    "sauda.tasks.notifications",
    "sauda.tasks.jobs",
    "sauda.tasks.scans",
)
POLLED_TASK_NAMES = ("run_due_jobs", "send_due_mail")
POLL_SECONDS = 2
MAX_WORKER_KIBIBYTES = 300 * 1024


def register_celery(app: Flask, config: Config) -> None:
    class FlaskTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

        def on_failure(self, *_arguments: object, **_options: object) -> None:
            # Celery copies each failure's traceback into a reference cycle of about 0.3 MB. Few of
            # its objects count towards a full collection, so an outage would pile up hundreds.
            gc.collect()

    celery = Celery(app.name, task_cls=FlaskTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{config.redis_prefix}:celery:",
            # With the emulation, a worker that holds an unstarted task exits when Redis goes away.
            "ack_emulation": False,
        },
        # Without the emulation, a killed worker loses its unstarted tasks, so it holds few.
        worker_prefetch_multiplier=1,
        # Returns to the system the memory that a large import needed.
        worker_max_memory_per_child=MAX_WORKER_KIBIBYTES,
        task_ignore_result=True,
        beat_schedule={
            name: {"task": name, "schedule": POLL_SECONDS} for name in POLLED_TASK_NAMES
        },
    )
    celery.conf.update(config.celery_settings)
    celery.set_default()
    celery.loader.import_default_modules()
    app.extensions["celery"] = celery
