"""Settles a session: one transaction for each client who traded in it or holds a position."""

from datetime import date

from sqlalchemy import select, update

from sauda.domain.calendar import Session
from sauda.domain.enums import Segment
from sauda.models.base import db
from sauda.models.holding import Holding
from sauda.models.instrument import Instrument
from sauda.models.position import Position
from sauda.models.settled_session import SettledSession
from sauda.services.calendar import get_calendar
from sauda.services.corporate_actions.application import apply_corporate_actions
from sauda.services.day_end.expiry_corrections import correct_expired_positions
from sauda.services.day_end.positions import SessionClose, settle_position
from sauda.services.day_end.prices import get_settlement_prices
from sauda.services.day_end.recharge import recharge_equity_orders, select_delivery_traders
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import lock_account
from sauda.services.portfolio_changes import publish_portfolio_change
from sauda.services.transactions import transaction


def settle_session(session: Session) -> None:
    segment, trading_date = session.segment, session.trading_date
    if segment is Segment.EQ:
        # An action that is still unapplied must not multiply the shares bought in this session.
        apply_corporate_actions(trading_date)
        _settle_t1_holdings(trading_date)

    positions = select(Position.client_id).join(Instrument).where(Instrument.segment == segment)
    token_pairs = db.session.execute(
        positions.with_only_columns(Instrument.token, Instrument.underlying_token).distinct()
    )
    tokens = {token for pair in token_pairs for token in pair if token is not None}
    close = SessionClose(
        trading_date,
        next_trading_date=get_calendar().add_trading_days(segment, trading_date, 1),
        price_by_token=get_settlement_prices(tokens, trading_date),
    )
    client_ids = positions.where(Position.net_qty != 0)
    run_for_clients(
        client_ids.union(select_delivery_traders(trading_date))
        if segment is Segment.EQ
        else client_ids,
        lambda client_id: _settle_client(client_id, segment, close),
    )
    correct_expired_positions()


def _settle_t1_holdings(trading_date: date) -> None:
    with transaction():
        db.session.execute(
            update(Holding)
            .where(Holding.t1_settles_on <= trading_date)
            .values(t1_qty=0, t1_settles_on=None)
        )


def _settle_client(client_id: str, segment: Segment, close: SessionClose) -> None:
    trading_date = close.trading_date
    with lock_account(client_id) as account:
        settled_dates = db.session.scalars(
            select(SettledSession.trading_date)
            .filter_by(client_id=client_id, segment=segment)
            .where(SettledSession.trading_date >= trading_date)
        ).all()
        if trading_date in settled_dates:
            return
        db.session.add(
            SettledSession(client_id=client_id, segment=segment, trading_date=trading_date)
        )
        if segment is Segment.EQ:
            recharge_equity_orders(account, trading_date)
        # The settlement of a later session has already covered every position.
        if not settled_dates:
            for position in account.positions:
                if position.instrument.segment is segment and _is_as_at_close(position, close):
                    settle_position(account, position, close)
        publish_portfolio_change(client_id)


def _is_as_at_close(position: Position, close: SessionClose) -> bool:
    """Return whether it is open and has not traded since. If it has, the next close settles it."""
    is_untouched = position.carry_forward and position.buy_qty == position.sell_qty == 0
    return position.net_qty != 0 and (position.trading_date <= close.trading_date or is_untouched)
