"""The API and realtime processes. gunicorn's worker imports this after gevent has patched it."""

from sauda.production.app import create_app
from sauda.production.environment import MonitoringEnvironment, load_environment
from sauda.production.garbage_collection import configure_garbage_collector
from sauda.production.monitoring import start_monitoring_server

configure_garbage_collector()
app = create_app()
start_monitoring_server(app, load_environment(MonitoringEnvironment))
