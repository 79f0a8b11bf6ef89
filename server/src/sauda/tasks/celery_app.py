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
JOB_POLL_SECONDS = 2
MAX_WORKER_KIBIBYTES = 300 * 1024


def register_celery(app: Flask, config: Config) -> None:
    class FlaskTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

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
        # Each failed task leaves memory in a traceback cycle, which Python seldom collects. A child
        # past this size is replaced between tasks.
        worker_max_memory_per_child=MAX_WORKER_KIBIBYTES,
        task_ignore_result=True,
        beat_schedule={"run_due_jobs": {"task": "run_due_jobs", "schedule": JOB_POLL_SECONDS}},
    )
    celery.conf.update(config.celery_settings)
    celery.set_default()
    celery.loader.import_default_modules()
    app.extensions["celery"] = celery
