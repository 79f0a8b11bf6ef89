#!/bin/sh
# Runs the Python of the server's virtual environment, or says how to create it.
python="$(cd "$(dirname "$0")/.." && pwd)/server/.venv/bin/python"
if [ ! -x "$python" ] || ! "$python" -c 'import flask, sauda' 2>/dev/null; then
  echo "The server's packages are not installed. Run: poetry -C server install" >&2
  exit 1
fi
exec "$python" "$@"
