import uuid
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, WriteOnlyMapped, mapped_column, relationship

from sauda.domain.enums import OrderStatus, OrderType, Product, Side
from sauda.domain.exchange_messages import CommandKind
from sauda.domain.orders.pricing import calculate_average_price
from sauda.domain.orders.states import WORKING_STATUSES
from sauda.domain.orders.terms import OrderRole, OrderTerms
from sauda.models.base import Base, BigInt
from sauda.models.instrument import Instrument
from sauda.models.order_terms import OrderTermColumns

# Literal SQL, because PostgreSQL cannot match a partial index against bound parameters.
IS_WORKING = text(
    "orders.status IN ({})".format(", ".join(f"'{status}'" for status in WORKING_STATUSES))
)
HAS_BRACKET_QTY = text("orders.bracket_qty > 0")


class Order(OrderTermColumns, Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("client_id", "client_order_id"),
        Index(None, "client_id", "request_key"),
        Index(None, "client_id", "trading_date", "id"),
        Index("ix_orders_working", "client_id", "token", postgresql_where=IS_WORKING),
        Index("ix_orders_brackets", "client_id", "token", postgresql_where=HAS_BRACKET_QTY),
        Index(None, "parent_id", postgresql_where=text("parent_id IS NOT NULL")),
        CheckConstraint("qty > 0 AND filled_qty BETWEEN 0 AND qty", name="quantities"),
        CheckConstraint("reserved_amount >= 0 AND exit_qty >= 0", name="reservation"),
    )

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    client_order_id: Mapped[uuid.UUID]
    request_key: Mapped[uuid.UUID | None]
    """The `clientOrderId` of the request that made this order, shared by all of its orders."""
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    parent_id: Mapped[BigInt | None] = mapped_column(ForeignKey("orders.id"))
    role: Mapped[OrderRole]
    position_product: Mapped[Product]
    limit_price: Mapped[Decimal | None]
    """The limit at the exchange: `price`, or the protection limit of a MARKET or SLM order."""

    status: Mapped[OrderStatus]
    version: Mapped[int]
    placement_note: Mapped[str]
    """The first line of the history. It is kept here so that placing an order inserts less."""
    reject_reason: Mapped[str | None]
    """Why the order was rejected, or cancelled by anyone but the client."""
    message: Mapped[str | None]
    """Why the exchange refused the latest modify or cancel."""
    filled_qty: Mapped[int]
    filled_value: Mapped[Decimal]
    charges: Mapped[Decimal]
    has_depository_charge: Mapped[bool]

    margin_price: Mapped[Decimal | None]
    """The price at which the reservation is valued."""
    underlying_price: Mapped[Decimal | None]
    """The base of the margin when an option is sold."""
    exit_qty: Mapped[int]
    """The part of the unfilled quantity that reduces a position and so reserves nothing."""
    reserved_amount: Mapped[Decimal]

    is_held: Mapped[bool]
    """Kept on the server: an AMO, a bracket's target, or an order that waits for other orders."""
    is_cancel_requested: Mapped[bool]
    is_status_requested: Mapped[bool]
    command_count: Mapped[int]
    accepted_sequence: Mapped[int]
    """The sequence number of the NEW or REPLACE command that defines the order at the exchange."""
    final_filled_qty: Mapped[int | None]
    """Set when a cancellation overtakes fills: the order ends once this quantity is booked."""
    unfilled_notice_at: Mapped[datetime | None]
    """When the client was told that this exit rests unfilled."""

    bracket_qty: Mapped[int]
    """For a BO or CO entry, the filled quantity that its legs have not yet closed."""
    is_target_reached: Mapped[bool]
    custom_stop_price: Mapped[Decimal | None]
    custom_target_price: Mapped[Decimal | None]

    trading_date: Mapped[date]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)
    command: Mapped["OutboxCommand | None"] = relationship(
        lazy="joined", cascade="all, delete-orphan"
    )
    events: WriteOnlyMapped["OrderEvent"] = relationship(order_by="OrderEvent.version")

    @property
    def placement_event(self) -> "OrderEvent":
        return OrderEvent(
            version=1, status=OrderStatus.PENDING, note=self.placement_note, ts=self.created_at
        )

    @property
    def is_working(self) -> bool:
        return self.status in WORKING_STATUSES

    @property
    def is_reduce_only(self) -> bool:
        return self.role is not OrderRole.REGULAR

    @property
    def is_leg(self) -> bool:
        return self.parent_id is not None and self.role is not OrderRole.EXIT

    @property
    def pending_replace(self) -> "OutboxCommand | None":
        is_replace = self.command is not None and self.command.kind is CommandKind.REPLACE
        return self.command if is_replace else None

    @property
    def open_qty(self) -> int:
        """The most that can still fill, whether or not a pending modify is confirmed."""
        if not self.is_working:
            return 0
        replace_qty = self.pending_replace.qty if self.pending_replace else 0
        return max(self.qty, replace_qty) - self.filled_qty

    @property
    def pending_action(self) -> str | None:
        if self.is_cancel_requested:
            return "cancel"
        return "modify" if self.pending_replace else None

    @property
    def avg_price(self) -> Decimal | None:
        if self.filled_qty == 0:
            return None
        multiplier = self.instrument.price_multiplier
        return calculate_average_price(self.filled_value, self.filled_qty, multiplier)

    @property
    def amo_product(self) -> Product | None:
        return self.position_product if self.product is Product.AMO else None

    @property
    def terms(self) -> OrderTerms:
        return OrderTerms(
            side=self.side,
            product=self.product,
            order_type=self.order_type,
            qty=self.qty,
            price=self.price,
            trigger=self.trigger,
            target=self.target,
            stop_loss=self.stop_loss,
            amo_product=self.amo_product,
        )


class OrderEvent(Base):
    """One line of an order's status history, from version 2 on."""

    __tablename__ = "order_events"

    order_id: Mapped[BigInt] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    status: Mapped[OrderStatus]
    note: Mapped[str]
    ts: Mapped[datetime]


class OutboxCommand(Base):
    """An order's one unanswered request to the exchange, with the terms it has if accepted."""

    __tablename__ = "outbox_commands"

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    order_id: Mapped[BigInt] = mapped_column(ForeignKey("orders.id"), unique=True)
    sequence: Mapped[int]
    kind: Mapped[CommandKind]
    role: Mapped[OrderRole]
    order_type: Mapped[OrderType]
    qty: Mapped[int]
    price: Mapped[Decimal | None]
    trigger: Mapped[Decimal | None]
    limit_price: Mapped[Decimal]
    margin_price: Mapped[Decimal | None]
    sent_at: Mapped[datetime | None] = mapped_column(index=True)


class Trade(Base):
    """One fill. Only a `TradeRevision` changes it, and a busted one stays with a `qty` of 0."""

    __tablename__ = "trades"
    __table_args__ = (
        UniqueConstraint("order_id", "execution_id"),
        Index(None, "trading_date", postgresql_using="brin"),
        Index(None, "client_id", "trading_date", "id"),
        Index(None, "trading_date", "product"),
        CheckConstraint("qty >= 0 AND price > 0", name="positive"),
    )

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    order_id: Mapped[BigInt] = mapped_column(ForeignKey("orders.id"))
    execution_id: Mapped[str]
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    side: Mapped[Side]
    product: Mapped[Product]
    """The product of the position."""
    qty: Mapped[int]
    price: Mapped[Decimal]
    value: Mapped[Decimal]
    charges: Mapped[Decimal]
    realised_pnl: Mapped[Decimal]
    """Against the entry cost of the position or holding, before charges."""
    cash_amount: Mapped[Decimal]
    """What the trade posted to the ledger, apart from its charges."""
    trading_date: Mapped[date]
    ts: Mapped[datetime]

    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)


IS_NOT_BUSTED = Trade.qty > 0
