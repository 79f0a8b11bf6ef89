from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

import pytest

from sauda.domain.enums import InstrumentType, OrderStatus, Product, Side
from sauda.domain.orders.margin import calculate_margin
from sauda.domain.orders.positions import Exposure, net_exposures
from sauda.domain.orders.pricing import calculate_break_even_price, calculate_protection_limit
from sauda.domain.orders.slicing import derive_slice_id, slice_qty
from sauda.domain.orders.states import InvalidTransitionError, check_transition
from sauda.domain.orders.terms import Contract

SHARE = Contract(
    inst_type=InstrumentType.EQ,
    lot_size=1,
    tick_size=Decimal("0.05"),
    price_multiplier=Decimal(1),
    max_leverage=5,
    margin_percent=Decimal(12),
    circuit_low=None,
    circuit_high=None,
    max_order_qty=None,
)
OPTION = replace(SHARE, inst_type=InstrumentType.OPT, lot_size=65, max_order_qty=1800)


def build_exposure(net_qty, cost):
    return Exposure(net_qty, Decimal(cost), Decimal(cost))


@pytest.mark.parametrize(
    ("current", "requested"),
    [
        (OrderStatus.FILLED, OrderStatus.CANCELLED),
        (OrderStatus.CANCELLED, OrderStatus.OPEN),
        (OrderStatus.OPEN, OrderStatus.REJECTED),
        (OrderStatus.OPEN, OrderStatus.TRIGGER_PENDING),
        (OrderStatus.PENDING, OrderStatus.FILLED),
    ],
)
def test_a_transition_outside_the_table_raises(current, requested):
    with pytest.raises(InvalidTransitionError):
        check_transition(current, requested)


@pytest.mark.parametrize(
    ("contract", "side", "reference", "expected"),
    [
        (SHARE, Side.BUY, "50", "51"),
        (SHARE, Side.BUY, "100", "101"),
        (SHARE, Side.SELL, "500", "495"),
        (SHARE, Side.SELL, "1000", "995"),
        (OPTION, Side.BUY, "8", "8.40"),
        (OPTION, Side.BUY, "100", "103"),
        (OPTION, Side.SELL, "500", "490"),
        (OPTION, Side.SELL, "1000", "990"),
        (OPTION, Side.BUY, "0.10", "0.15"),
        (OPTION, Side.SELL, "0.05", "0.05"),
    ],
)
def test_protection_limit_follows_the_price_bands(contract, side, reference, expected):
    assert calculate_protection_limit(side, Decimal(reference), contract) == Decimal(expected)


def test_protection_limit_stays_on_a_tick_inside_the_circuit():
    contract = replace(SHARE, circuit_high=Decimal("100.43"))

    assert calculate_protection_limit(Side.BUY, Decimal(100), contract) == Decimal("100.40")


@pytest.mark.parametrize(("side", "expected"), [(Side.BUY, "100.15"), (Side.SELL, "99.85")])
def test_break_even_price_rounds_away_from_the_entry(side, expected):
    price = calculate_break_even_price(side, 100, Decimal(100), Decimal(11), SHARE)

    assert price == Decimal(expected)


def test_leverage_is_capped_at_60():
    contract = replace(SHARE, max_leverage=100)

    assert calculate_margin(contract, Product.MIS, Side.BUY, Decimal(60_000), Decimal(0)) == 1000


@pytest.mark.parametrize(
    ("qty", "expected"), [(1755, [1755]), (1950, [1755, 195]), (3510, [1755, 1755])]
)
def test_slices_are_whole_lots_within_the_freeze_limit(qty, expected):
    assert slice_qty(qty, OPTION) == expected


def test_slice_ids_are_distinct_and_start_with_the_client_order_id():
    client_order_id = uuid4()

    slice_ids = [derive_slice_id(client_order_id, index) for index in range(3)]

    assert slice_ids[0] == client_order_id
    assert len(set(slice_ids)) == 3


def test_a_reversal_opens_the_new_side_at_the_fill_price():
    netting = net_exposures(build_exposure(100, 10_000), build_exposure(-150, 16_500))

    assert netting.realised_pnl == 1000
    assert netting.exposure == build_exposure(-50, 5500)


def test_exits_at_an_inexact_average_realise_the_exact_total():
    exposure = build_exposure(3, 100)
    total_pnl = Decimal(0)

    for _ in range(3):
        netting = net_exposures(exposure, build_exposure(-1, 40))
        exposure, total_pnl = netting.exposure, total_pnl + netting.realised_pnl

    assert total_pnl == 20
    assert exposure == Exposure()
