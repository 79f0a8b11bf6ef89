from flask import Flask

from sauda.commands.imports import import_command


def register_commands(app: Flask) -> None:
    app.cli.add_command(import_command)
