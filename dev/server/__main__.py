"""`python -m dev.server` runs the whole server in one process."""

from gevent import monkey

# Patching must precede every import that opens a socket or creates a lock.
monkey.patch_all()

from dev.server.cli import run_dev_server  # noqa: E402

run_dev_server()
