"""Clients for development and tests."""

import secrets
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from sauda.domain.enums import ClientStatus, Segment
from sauda.domain.money import ZERO, round_to_paisa
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.funds import LedgerKind
from sauda.models.holding import Holding
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import lock_account
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.transactions import transaction

TEST_PAN = "ABCDE1234F"


@dataclass(frozen=True)
class OpeningHolding:
    token: int
    qty: int
    avg_cost: Decimal
    t1_qty: int = 0
    collateral_qty: int = 0


def create_client(
    *,
    client_id: str | None = None,
    name: str = "Asha Verma",
    plan_id: str = "zero",
    segments: Iterable[Segment] = Segment,
    status: ClientStatus = ClientStatus.ACTIVE,
    cash: Decimal = ZERO,
    collateral: Decimal = ZERO,
    holdings: Iterable[OpeningHolding] = (),
) -> Client:
    client_id = client_id or f"T{secrets.token_hex(4).upper()}"
    client = Client(
        id=client_id,
        name=name,
        status=status,
        plan_id=plan_id,
        segments_enabled=list(segments),
        pan=TEST_PAN,
        # No real Indian mobile number starts with 0.
        phone_number=f"+910{secrets.randbelow(10**9):09d}",
        email=f"{client_id.lower()}@sauda.example",
    )
    with transaction():
        db.session.add(client)
        db.session.flush()
        _open_account(client_id, cash, collateral, holdings)
    return client


def _open_account(
    client_id: str, cash: Decimal, collateral: Decimal, holdings: Iterable[OpeningHolding]
) -> None:
    with lock_account(client_id) as account:
        post_ledger_entry(account, LedgerKind.OPENING_BALANCE, cash, "Opening balance")
        account.funds.collateral = collateral
        settlement_date = get_calendar().add_trading_days(Segment.EQ, account.today, 1)
        db.session.add_all(
            Holding(
                client_id=client_id,
                token=holding.token,
                qty=holding.qty,
                t1_qty=holding.t1_qty,
                t1_settles_on=settlement_date if holding.t1_qty else None,
                collateral_qty=holding.collateral_qty,
                cost=round_to_paisa(holding.qty * holding.avg_cost),
            )
            for holding in holdings
        )
