"""`gunicorn --config python:sauda.production.gunicorn_config --bind HOST:PORT`"""

from sauda.production.environment import AppEnvironment, MonitoringEnvironment, load_environment
from sauda.production.json_logging import build_logging_config

_settings = load_environment(AppEnvironment, MonitoringEnvironment)

wsgi_app = "sauda.production.wsgi:app"
worker_class = "gevent"
# Metrics live in the worker's memory. Add processes, not workers, to use more cores.
workers = 1
worker_connections = 10_000
# Longer than a proxy's usual idle timeout, so that the proxy closes an idle connection first.
keepalive = 75
# Longer than the app's 8 s request timeout. Open sockets are closed when it ends.
graceful_timeout = 10
# Every process of a host would open the same socket path.
control_socket_disable = True
logconfig_dict = build_logging_config(_settings["LOG_LEVEL"])
