"""What is traded and on which terms: the inputs of every order rule."""

from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum

from sauda.domain.enums import InstrumentType, OrderType, Product, Side
from sauda.domain.money import round_to_paisa

BRACKET_PRODUCTS = (Product.BO, Product.CO)
INTRADAY_PRODUCTS = (Product.MIS, *BRACKET_PRODUCTS)
POSITION_PRODUCTS = (Product.CNC, Product.NRML, *INTRADAY_PRODUCTS)
AMO_PRODUCTS = (Product.CNC, Product.MIS, Product.NRML)

PRICED_ORDER_TYPES = (OrderType.LIMIT, OrderType.SL)
TRIGGERED_ORDER_TYPES = (OrderType.SL, OrderType.SLM)


class OrderRole(StrEnum):
    """Why an order exists. Every role but REGULAR may only reduce a position."""

    REGULAR = "regular"
    STOP_LOSS = "stopLoss"
    TARGET = "target"
    EXIT = "exit"


@dataclass(frozen=True, slots=True)
class Contract:
    """The attributes of an instrument that the order rules read."""

    inst_type: InstrumentType
    lot_size: int
    tick_size: Decimal
    price_multiplier: Decimal
    max_leverage: int
    margin_percent: Decimal
    circuit_low: Decimal | None
    circuit_high: Decimal | None
    max_order_qty: int | None

    @property
    def is_equity(self) -> bool:
        return self.inst_type is InstrumentType.EQ

    @property
    def is_option(self) -> bool:
        return self.inst_type is InstrumentType.OPT

    @property
    def carry_product(self) -> Product:
        """The product of a position that is kept overnight."""
        return Product.CNC if self.is_equity else Product.NRML

    def calculate_value(self, qty: int, price: Decimal) -> Decimal:
        return round_to_paisa(qty * price * self.price_multiplier)


@dataclass(frozen=True, slots=True)
class OrderTerms:
    """An order as the client states it. `stop_loss` is a distance for BO and a price for CO."""

    side: Side
    product: Product
    order_type: OrderType
    qty: int
    price: Decimal | None = None
    trigger: Decimal | None = None
    target: Decimal | None = None
    stop_loss: Decimal | None = None
    amo_product: Product | None = None


def get_position_product(terms: OrderTerms, contract: Contract) -> Product:
    """Return the product of the position that the order opens."""
    if terms.product in POSITION_PRODUCTS:
        return terms.product
    if terms.product is Product.AMO and terms.amo_product is not None:
        return terms.amo_product
    return contract.carry_product


def drop_unused_prices(terms: OrderTerms) -> OrderTerms:
    """Return `terms` without the price or trigger that its order type ignores."""
    return replace(
        terms,
        price=terms.price if terms.order_type in PRICED_ORDER_TYPES else None,
        trigger=terms.trigger if terms.order_type in TRIGGERED_ORDER_TYPES else None,
    )
