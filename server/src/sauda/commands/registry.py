from flask import Flask

from sauda.commands.imports import import_command
from sauda.commands.ledger import check_ledger


def register_commands(app: Flask) -> None:
    app.cli.add_command(check_ledger)
    app.cli.add_command(import_command)
