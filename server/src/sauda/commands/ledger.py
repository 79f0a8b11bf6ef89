import click
from flask.cli import with_appcontext

from sauda.services.ledger_check import find_ledger_discrepancies


@click.command("check-ledger")
@with_appcontext
def check_ledger() -> None:
    """Check every account's ledger against its trades and orders. Exits with 1 on a mismatch."""
    discrepancies = find_ledger_discrepancies()
    for discrepancy in discrepancies:
        click.echo(f"Expected that {discrepancy}")
    if discrepancies:
        raise click.ClickException(f"Discrepancies found: {len(discrepancies)}.")
    click.echo("The ledger balances.")
