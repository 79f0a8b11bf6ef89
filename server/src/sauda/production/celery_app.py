"""`celery --app sauda.production.celery_app worker`, and `... beat`."""

from celery import signals

from sauda.production.app import create_app

celery = create_app().extensions["celery"]


@signals.setup_logging.connect
def keep_json_logging(**_: object) -> None:
    """Celery leaves logging alone when this signal has a receiver."""
