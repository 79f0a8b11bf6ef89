"""Restates a share's futures and options, as the exchange does for a split or bonus.

A future keeps its token and gets a larger lot. An option is replaced by the one at the adjusted
strike, so that earlier trades still name the contract that was traded.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import select

from sauda.domain.enums import Segment
from sauda.domain.share_adjustment import ShareAdjustment, divide_half_up
from sauda.models.base import db
from sauda.models.instrument import IDENTITY_COLUMNS, Instrument
from sauda.models.position import Position
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import REFRESH


@dataclass(frozen=True, slots=True)
class ContractChange:
    """Each lot of `source` becomes one lot of `target`."""

    source: Instrument
    target: Instrument
    old_lot_size: int
    new_lot_size: int
    is_restated: bool
    """Whether the exchange's master had already given `source` its new terms."""

    def scale_qty(self, qty: int) -> int:
        return divide_half_up(qty * self.new_lot_size, self.old_lot_size)


def list_contracts(adjustment: ShareAdjustment) -> Sequence[Instrument]:
    """Return the contracts that outlive the ex-date, from the lowest strike up.

    An adjusted strike is often one that already exists. In this sequence, that contract has been
    moved away before another one moves in.
    """
    query = (
        select(Instrument)
        .filter_by(underlying_token=adjustment.token, is_delisted=False)
        .where(Instrument.expiry >= adjustment.ex_date)
        .order_by(Instrument.strike, Instrument.token)
    )
    return db.session.scalars(query, execution_options=REFRESH).all()


def adjust_contracts(
    adjustment: ShareAdjustment, contracts: Sequence[Instrument]
) -> list[ContractChange]:
    """Give `contracts` their new terms, and return the changes in the same sequence."""
    cum_date = get_calendar().add_trading_days(Segment.FO, adjustment.ex_date, -1)
    held_tokens = set(
        db.session.scalars(
            select(Position.token).where(Position.token.in_([row.token for row in contracts]))
        )
    )
    changes = []
    for source in contracts:
        # The master of the last evening before the ex-date already has the new strikes and lots.
        is_restated = (source.terms_date or date.min) >= cum_date
        if is_restated and source.is_option and source.token not in held_tokens:
            continue
        if is_restated:
            lot_sizes = adjustment.unscale_qty(source.lot_size), source.lot_size
        else:
            lot_sizes = source.lot_size, adjustment.scale_qty(source.lot_size)
            source.max_order_qty = source.max_order_qty and adjustment.scale_qty(
                source.max_order_qty
            )
            source.is_delisted = source.is_option
            # With this date, an older master that is imported later cannot undo the change.
            source.terms_date = cum_date

        target = source
        if source.strike is not None:
            strike = adjustment.scale_price(source.strike, source.tick_size)
            target = _get_or_create_option(source, strike)
        change = ContractChange(source, target, *lot_sizes, is_restated)
        target.lot_size, target.is_delisted = change.new_lot_size, False
        changes.append(change)
    return changes


def _get_or_create_option(template: Instrument, strike: Decimal) -> Instrument:
    """Return the option that differs from `template` only in its strike."""
    terms = {column.key: getattr(template, column.key) for column in Instrument.__table__.columns}
    terms |= {"token": None, "strike": strike}
    identity = {name: terms[name] for name in IDENTITY_COLUMNS}
    option = db.session.scalar(select(Instrument).filter_by(**identity))
    if option is None:
        option = Instrument(**terms)
        db.session.add(option)
        db.session.flush()
    return option
