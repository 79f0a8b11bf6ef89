"""Records and announces changes to a portfolio that no order causes."""

from datetime import date
from decimal import Decimal

from sauda.domain.money import ZERO
from sauda.models.base import db
from sauda.models.pnl_adjustment import AdjustmentKind, PnlAdjustment
from sauda.services.client_events import publish_client_event

PORTFOLIO_EVENT = "portfolio"


def publish_portfolio_change(client_id: str) -> None:
    publish_client_event(client_id, PORTFOLIO_EVENT, {})


def record_pnl_adjustment(
    client_id: str,
    token: int,
    trading_date: date,
    kind: AdjustmentKind,
    *,
    realised_pnl: Decimal = ZERO,
    charges: Decimal = ZERO,
) -> None:
    """Add the amounts to the P&L report. The caller posts any cash."""
    if realised_pnl or charges:
        db.session.add(
            PnlAdjustment(
                client_id=client_id,
                token=token,
                trading_date=trading_date,
                kind=kind,
                realised_pnl=realised_pnl,
                charges=charges,
            )
        )
