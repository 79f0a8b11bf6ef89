from pathlib import Path

import click
from flask.cli import with_appcontext

from sauda.adapters.files.errors import InvalidFileError
from sauda.services.imports.importers import IMPORTERS, import_file


@click.command("import")
@click.argument("kind", type=click.Choice(list(IMPORTERS)))
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@with_appcontext
def import_command(kind: str, path: Path) -> None:
    """Import all of a CSV file (plain, zipped or gzipped), or nothing."""
    run_import(kind, path)


def run_import(kind: str, path: Path) -> None:
    try:
        result = import_file(kind, path, lambda count: click.echo(f"{count} rows read", err=True))
    except InvalidFileError as error:
        lines = [f"{path.name} was not imported. {error}", *map(str, error.row_errors)]
        raise click.ClickException("\n".join(lines)) from error
    click.echo(f"Imported {kind}: {result.row_count} rows, {result.skipped_row_count} skipped.")
