"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "failed_job_runs",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", "due_at", name=op.f("pk_failed_job_runs")),
    )
    op.create_table(
        "failed_reports",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "accepted",
                "triggered",
                "fill",
                "replaced",
                "cancelled",
                "rejected",
                "replaceRejected",
                "cancelRejected",
                "unknownOrder",
                name="reportkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column("execution_id", sa.Text(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fill_qty", sa.BigInteger(), nullable=False),
        sa.Column("fill_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("cumulative_qty", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_reports")),
    )
    op.create_index(
        op.f("ix_failed_reports_attempted_at"), "failed_reports", ["attempted_at"], unique=False
    )
    op.create_table(
        "fix_session_states",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("next_outbound", sa.BigInteger(), nullable=False),
        sa.Column("next_inbound", sa.BigInteger(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fix_session_states")),
    )
    op.create_table(
        "holidays",
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("holiday_date", sa.Date(), nullable=False),
        sa.Column(
            "closure",
            sa.Enum(
                "fullDay", "morning", "evening", name="holidayclosure", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("segment", "holiday_date", name=op.f("pk_holidays")),
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "succeeded",
                "failed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("skipped_row_count", sa.Integer(), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("row_errors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_table(
        "instruments",
        sa.Column("token", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "exchange",
            sa.Enum("NSE", "BSE", "MCX", name="exchange", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "inst_type",
            sa.Enum(
                "EQ",
                "FUT",
                "OPT",
                "CUR",
                "COM",
                "INDEX",
                name="instrumenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("series", sa.Text(), nullable=True),
        sa.Column("expiry", sa.Date(), nullable=True),
        sa.Column("strike", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column(
            "opt_type",
            sa.Enum("CE", "PE", name="optiontype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("underlying_token", sa.Integer(), nullable=True),
        sa.Column("lot_size", sa.Integer(), nullable=False),
        sa.Column("tick_size", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("price_multiplier", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("max_order_qty", sa.Integer(), nullable=True),
        sa.Column("max_leverage", sa.Integer(), nullable=False),
        sa.Column("margin_percent", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("circuit_low", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("circuit_high", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("band_percent", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("has_moving_band", sa.Boolean(), nullable=False),
        sa.Column("terms_date", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "lot_size > 0 AND tick_size > 0 AND price_multiplier > 0",
            name=op.f("ck_instruments_sizes"),
        ),
        sa.CheckConstraint(
            "max_leverage BETWEEN 1 AND 60", name=op.f("ck_instruments_max_leverage")
        ),
        sa.ForeignKeyConstraint(
            ["underlying_token"],
            ["instruments.token"],
            name=op.f("fk_instruments_underlying_token"),
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_instruments")),
        sa.UniqueConstraint(
            "symbol",
            "exchange",
            "segment",
            "inst_type",
            "expiry",
            "strike",
            "opt_type",
            name="uq_instruments_identity",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_instruments_underlying_token"), "instruments", ["underlying_token"], unique=False
    )
    op.create_table(
        "market_hours",
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("square_off_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.CheckConstraint(
            "opens_at < square_off_at AND square_off_at < closes_at",
            name=op.f("ck_market_hours_times_in_order"),
        ),
        sa.PrimaryKeyConstraint("segment", "effective_from", name=op.f("pk_market_hours")),
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("depository_charge", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_table(
        "scheduler_checkpoint",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("executed_until", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_scheduler_checkpoint_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scheduler_checkpoint")),
    )
    op.create_table(
        "special_sessions",
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("square_off_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.CheckConstraint(
            "opens_at < square_off_at AND square_off_at < closes_at",
            name=op.f("ck_special_sessions_times_in_order"),
        ),
        sa.PrimaryKeyConstraint("segment", "trading_date", name=op.f("pk_special_sessions")),
    )
    op.create_table(
        "statutory_rates",
        sa.Column(
            "category",
            sa.Enum(
                "equity_delivery",
                "equity_intraday",
                "equity_futures",
                "equity_options",
                "currency_futures",
                "currency_options",
                "commodity_futures",
                "commodity_options",
                name="chargecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "exchange",
            sa.Enum("NSE", "BSE", "MCX", name="exchange", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("buy_tax_percent", sa.Numeric(precision=12, scale=8), nullable=False),
        sa.Column("sell_tax_percent", sa.Numeric(precision=12, scale=8), nullable=False),
        sa.Column("exercise_tax_percent", sa.Numeric(precision=12, scale=8), nullable=False),
        sa.Column("exchange_percent", sa.Numeric(precision=12, scale=8), nullable=False),
        sa.Column("sebi_percent", sa.Numeric(precision=12, scale=8), nullable=False),
        sa.Column("stamp_duty_percent", sa.Numeric(precision=12, scale=8), nullable=False),
        sa.Column("gst_percent", sa.Numeric(precision=12, scale=8), nullable=False),
        sa.CheckConstraint(
            "LEAST(buy_tax_percent, sell_tax_percent, exercise_tax_percent, gst_percent) >= 0",
            name=op.f("ck_statutory_rates_taxes"),
        ),
        sa.CheckConstraint(
            "LEAST(exchange_percent, sebi_percent, stamp_duty_percent) >= 0",
            name=op.f("ck_statutory_rates_fees"),
        ),
        sa.PrimaryKeyConstraint(
            "category", "exchange", "symbol", "effective_from", name=op.f("pk_statutory_rates")
        ),
    )
    op.create_table(
        "candles",
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "interval",
            sa.Enum(
                "1m",
                "5m",
                "15m",
                "1h",
                "1D",
                "1W",
                name="candleinterval",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("open", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("high", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("low", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("close", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("volume", sa.BigInteger(), nullable=False),
        sa.Column("oi", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["token"], ["instruments.token"], name=op.f("fk_candles_token")),
        sa.PrimaryKeyConstraint("token", "interval", "start_time", name=op.f("pk_candles")),
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "blocked", name="clientstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column(
            "segments_enabled",
            sa.ARRAY(
                sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32)
            ),
            nullable=False,
        ),
        sa.Column("pan", sa.Text(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("pin_hash", sa.Text(), nullable=True),
        sa.Column("failed_pin_count", sa.Integer(), nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "theme",
            sa.Enum("dark", "light", "system", name="theme", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("data_saver", sa.Boolean(), nullable=False),
        sa.Column("hints_on", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_clients_plan_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_table(
        "corporate_actions",
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("ex_date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("split", "bonus", name="corporateactionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("shares_before", sa.Integer(), nullable=False),
        sa.Column("shares_after", sa.Integer(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "0 < shares_before AND shares_before < shares_after",
            name=op.f("ck_corporate_actions_ratio"),
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_corporate_actions_token")
        ),
        sa.PrimaryKeyConstraint("token", "ex_date", "kind", name=op.f("pk_corporate_actions")),
    )
    op.create_table(
        "daily_values",
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("trade_date", sa.Date(), nullable=False),
        sa.Column("close", sa.Double(), nullable=True),
        sa.Column("high", sa.Double(), nullable=True),
        sa.Column("low", sa.Double(), nullable=True),
        sa.Column("oi", sa.Double(), nullable=True),
        sa.Column("average_volume", sa.Double(), nullable=True),
        sa.Column("year_high", sa.Double(), nullable=True),
        sa.Column("year_low", sa.Double(), nullable=True),
        sa.Column("close_sum_19", sa.Double(), nullable=True),
        sa.Column("close_sum_49", sa.Double(), nullable=True),
        sa.Column("close_sum_199", sa.Double(), nullable=True),
        sa.Column("min_range_3", sa.Double(), nullable=True),
        sa.Column("min_range_6", sa.Double(), nullable=True),
        sa.Column("average_gain", sa.Double(), nullable=True),
        sa.Column("average_loss", sa.Double(), nullable=True),
        sa.Column("closing_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_daily_values_token")
        ),
        sa.PrimaryKeyConstraint("token", "trade_date", name=op.f("pk_daily_values")),
    )
    op.create_table(
        "fee_rules",
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column(
            "exchange",
            sa.Enum("NSE", "BSE", "MCX", name="exchange", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("zero", "flat", "percent", name="feekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("cap", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.CheckConstraint("amount >= 0 AND cap >= 0", name=op.f("ck_fee_rules_not_negative")),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_fee_rules_plan_id")),
        sa.PrimaryKeyConstraint("plan_id", "exchange", "segment", name=op.f("pk_fee_rules")),
    )
    op.create_table(
        "fix_sent_messages",
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column("frame", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["fix_session_states.id"], name=op.f("fk_fix_sent_messages_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "sequence_number", name=op.f("pk_fix_sent_messages")),
    )
    op.create_index(
        op.f("ix_fix_sent_messages_request_id"), "fix_sent_messages", ["request_id"], unique=False
    )
    op.create_table(
        "stored_quotes",
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("ltp", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("open", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("high", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("low", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("close", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("volume", sa.BigInteger(), nullable=False),
        sa.Column("traded_value", sa.Numeric(precision=30, scale=4), nullable=False),
        sa.Column("oi", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_stored_quotes_token")
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_stored_quotes")),
    )
    op.create_table(
        "baskets",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_baskets_client_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_baskets")),
        sa.UniqueConstraint("client_id", "name", name=op.f("uq_baskets_client_id_name")),
    )
    op.create_table(
        "client_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("is_pin_verified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_client_sessions_client_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_sessions")),
    )
    op.create_index(
        op.f("ix_client_sessions_client_id"), "client_sessions", ["client_id"], unique=False
    )
    op.create_index(
        op.f("ix_client_sessions_expires_at"), "client_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "conversions",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_conversion_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "from_product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "to_product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_conversions_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_conversions_token")
        ),
        sa.PrimaryKeyConstraint("client_id", "client_conversion_id", name=op.f("pk_conversions")),
    )
    op.create_index(
        op.f("ix_conversions_trading_date_client_id"),
        "conversions",
        ["trading_date", "client_id"],
        unique=False,
    )
    op.create_table(
        "expired_positions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("net_qty", sa.BigInteger(), nullable=False),
        sa.Column("price", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_expired_positions_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_expired_positions_token")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expired_positions")),
    )
    op.create_index(
        op.f("ix_expired_positions_client_id"), "expired_positions", ["client_id"], unique=False
    )
    op.create_index(
        op.f("ix_expired_positions_token"), "expired_positions", ["token"], unique=False
    )
    op.create_table(
        "fund_transfers",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_transfer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="transferdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "method",
            sa.Enum("UPI", "bank", name="transfermethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "initiated",
                "processing",
                "success",
                "failed",
                name="transferstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("bank_reference", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_fund_transfers_positive")),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_fund_transfers_client_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fund_transfers")),
        sa.UniqueConstraint(
            "client_id",
            "client_transfer_id",
            name=op.f("uq_fund_transfers_client_id_client_transfer_id"),
        ),
        sa.UniqueConstraint("ref", name=op.f("uq_fund_transfers_ref")),
    )
    op.create_index(
        op.f("ix_fund_transfers_client_id_id"), "fund_transfers", ["client_id", "id"], unique=False
    )
    op.create_index(
        "ix_fund_transfers_unresolved",
        "fund_transfers",
        ["direction", "id"],
        unique=False,
        postgresql_where=sa.text("fund_transfers.status IN ('initiated', 'processing')"),
    )
    op.create_table(
        "funds",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("cash", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("collateral", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("pending_withdrawals", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("reserved_cash", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("reserved_margin", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("daily_loss_limit", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("is_kill_switch_on", sa.Boolean(), nullable=False),
        sa.Column("scheduled_daily_loss_limit", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("is_scheduled_kill_switch_on", sa.Boolean(), nullable=False),
        sa.Column("scheduled_limits_date", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "collateral >= 0 AND pending_withdrawals >= 0 AND reserved_cash >= 0 AND reserved_margin >= 0",
            name=op.f("ck_funds_not_negative"),
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_funds_client_id")),
        sa.PrimaryKeyConstraint("client_id", name=op.f("pk_funds")),
    )
    op.create_table(
        "holdings",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("t1_qty", sa.BigInteger(), nullable=False),
        sa.Column("t1_settles_on", sa.Date(), nullable=True),
        sa.Column("collateral_qty", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("last_buy_date", sa.Date(), nullable=True),
        sa.Column("last_buy_qty", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "last_buy_cost", sa.Numeric(precision=20, scale=4), server_default="0", nullable=False
        ),
        sa.CheckConstraint(
            "t1_qty >= 0 AND collateral_qty >= 0 AND t1_qty + collateral_qty <= qty",
            name=op.f("ck_holdings_quantities"),
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_holdings_client_id")),
        sa.ForeignKeyConstraint(["token"], ["instruments.token"], name=op.f("fk_holdings_token")),
        sa.PrimaryKeyConstraint("client_id", "token", name=op.f("pk_holdings")),
    )
    op.create_index(op.f("ix_holdings_token"), "holdings", ["token"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_order_id", sa.Uuid(), nullable=False),
        sa.Column("request_key", sa.Uuid(), nullable=True),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("parent_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "regular",
                "stopLoss",
                "target",
                "exit",
                name="orderrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "side",
            sa.Enum("BUY", "SELL", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "position_product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "order_type",
            sa.Enum("LIMIT", "MARKET", "SL", "SLM", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("trigger", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("target", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("stop_loss", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("limit_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "open",
                "triggerPending",
                "partiallyFilled",
                "filled",
                "cancelled",
                "rejected",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("placement_note", sa.Text(), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("filled_qty", sa.Integer(), nullable=False),
        sa.Column("filled_value", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("charges", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("has_depository_charge", sa.Boolean(), nullable=False),
        sa.Column("margin_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("underlying_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("exit_qty", sa.Integer(), nullable=False),
        sa.Column("reserved_amount", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.Column("is_cancel_requested", sa.Boolean(), nullable=False),
        sa.Column("is_status_requested", sa.Boolean(), nullable=False),
        sa.Column("command_count", sa.Integer(), nullable=False),
        sa.Column("accepted_sequence", sa.Integer(), nullable=False),
        sa.Column("final_filled_qty", sa.Integer(), nullable=True),
        sa.Column("unfilled_notice_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("bracket_qty", sa.Integer(), nullable=False),
        sa.Column("is_target_reached", sa.Boolean(), nullable=False),
        sa.Column("custom_stop_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("custom_target_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "qty > 0 AND filled_qty BETWEEN 0 AND qty", name=op.f("ck_orders_quantities")
        ),
        sa.CheckConstraint(
            "reserved_amount >= 0 AND exit_qty >= 0", name=op.f("ck_orders_reservation")
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_orders_client_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["orders.id"], name=op.f("fk_orders_parent_id")),
        sa.ForeignKeyConstraint(["token"], ["instruments.token"], name=op.f("fk_orders_token")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "client_id", "client_order_id", name=op.f("uq_orders_client_id_client_order_id")
        ),
    )
    op.create_index(
        "ix_orders_brackets",
        "orders",
        ["client_id", "token"],
        unique=False,
        postgresql_where=sa.text("orders.bracket_qty > 0"),
    )
    op.create_index(
        op.f("ix_orders_client_id_request_key"),
        "orders",
        ["client_id", "request_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_client_id_trading_date_id"),
        "orders",
        ["client_id", "trading_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_parent_id"),
        "orders",
        ["parent_id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_working",
        "orders",
        ["client_id", "token"],
        unique=False,
        postgresql_where=sa.text(
            "orders.status IN ('pending', 'triggerPending', 'open', 'partiallyFilled')"
        ),
    )
    op.create_table(
        "pnl_adjustments",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "recharge",
                "expiry",
                "conversion",
                name="adjustmentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("realised_pnl", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("charges", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_pnl_adjustments_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_pnl_adjustments_token")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pnl_adjustments")),
    )
    op.create_index(
        op.f("ix_pnl_adjustments_client_id_trading_date"),
        "pnl_adjustments",
        ["client_id", "trading_date"],
        unique=False,
    )
    op.create_table(
        "positions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("net_qty", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("mark_cost", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("underlying_cost", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("carry_forward", sa.Boolean(), nullable=False),
        sa.Column("is_square_off_overdue", sa.Boolean(), nullable=False),
        sa.Column("warning", sa.Text(), nullable=True),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("buy_qty", sa.BigInteger(), nullable=False),
        sa.Column("buy_value", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("sell_qty", sa.BigInteger(), nullable=False),
        sa.Column("sell_value", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("holding_sold_qty", sa.BigInteger(), nullable=False),
        sa.Column("realised", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("day_realised", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("charges", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("stop_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("target_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("trail_step", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("trail_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.CheckConstraint(
            "product <> 'CNC' OR net_qty >= 0", name=op.f("ck_positions_no_delivery_short")
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_positions_client_id")),
        sa.ForeignKeyConstraint(["token"], ["instruments.token"], name=op.f("fk_positions_token")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_positions")),
        sa.UniqueConstraint(
            "client_id", "token", "product", name=op.f("uq_positions_client_id_token_product")
        ),
    )
    op.create_index(op.f("ix_positions_token"), "positions", ["token"], unique=False)
    op.create_table(
        "price_triggers",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("is_above", sa.Boolean(), nullable=False),
        sa.Column("price", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "bracketTarget",
                "protection",
                "standingInstruction",
                name="triggerkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_price_triggers_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_price_triggers_token")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_triggers")),
    )
    op.create_index(
        op.f("ix_price_triggers_kind_owner_id"),
        "price_triggers",
        ["kind", "owner_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_triggers_token_is_above_price"),
        "price_triggers",
        ["token", "is_above", "price"],
        unique=False,
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "exchange",
            sa.Enum("NSE", "BSE", "MCX", name="exchange", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "contract_type",
            sa.Enum("futures", "options", name="contracttype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("serialized_conditions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_run", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_scans_client_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
        sa.UniqueConstraint("client_id", "name", name=op.f("uq_scans_client_id_name")),
    )
    op.create_table(
        "settled_sessions",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column(
            "segment",
            sa.Enum("EQ", "FO", "CDS", "COM", name="segment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_settled_sessions_client_id")
        ),
        sa.PrimaryKeyConstraint(
            "client_id", "segment", "trading_date", name=op.f("pk_settled_sessions")
        ),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_sign_in_codes_client_id")
        ),
        sa.PrimaryKeyConstraint("client_id", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "basket_legs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("basket_id", sa.BigInteger(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("BUY", "SELL", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "order_type",
            sa.Enum("LIMIT", "MARKET", "SL", "SLM", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("trigger", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("target", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("stop_loss", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column(
            "amo_product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["basket_id"], ["baskets.id"], name=op.f("fk_basket_legs_basket_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_basket_legs_token")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_basket_legs")),
    )
    op.create_index(op.f("ix_basket_legs_basket_id"), "basket_legs", ["basket_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "alert",
                "gtt",
                "protection",
                "rejection",
                "squareOff",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_notifications_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_notifications_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_notifications_token")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_client_id_id"), "notifications", ["client_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_table(
        "order_events",
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "open",
                "triggerPending",
                "partiallyFilled",
                "filled",
                "cancelled",
                "rejected",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("order_id", "version", name=op.f("pk_order_events")),
    )
    op.create_table(
        "outbox_commands",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "new",
                "replace",
                "cancel",
                "status",
                name="commandkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "regular",
                "stopLoss",
                "target",
                "exit",
                name="orderrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "order_type",
            sa.Enum("LIMIT", "MARKET", "SL", "SLM", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("trigger", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("limit_price", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("margin_price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_outbox_commands_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_commands")),
        sa.UniqueConstraint("order_id", name=op.f("uq_outbox_commands_order_id")),
    )
    op.create_index(
        op.f("ix_outbox_commands_sent_at"), "outbox_commands", ["sent_at"], unique=False
    )
    op.create_table(
        "standing_instructions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_instruction_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("alert", "single", "oco", name="instructionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lower_trigger", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("upper_trigger", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column(
            "side", sa.Enum("BUY", "SELL", name="side", native_enum=False, length=32), nullable=True
        ),
        sa.Column("qty", sa.Integer(), nullable=True),
        sa.Column("price", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "triggered",
                "failed",
                "cancelled",
                "expired",
                name="instructionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("order_id", sa.BigInteger(), nullable=True),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "COALESCE(lower_trigger, upper_trigger) > 0",
            name=op.f("ck_standing_instructions_has_trigger"),
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_standing_instructions_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_standing_instructions_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["token"], ["instruments.token"], name=op.f("fk_standing_instructions_token")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_standing_instructions")),
        sa.UniqueConstraint(
            "client_id",
            "client_instruction_id",
            name=op.f("uq_standing_instructions_client_id_client_instruction_id"),
        ),
    )
    op.create_index(
        op.f("ix_standing_instructions_status_expires_on"),
        "standing_instructions",
        ["status", "expires_on"],
        unique=False,
    )
    op.create_table(
        "trades",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column("execution_id", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("BUY", "SELL", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "product",
            sa.Enum(
                "CNC",
                "MIS",
                "NRML",
                "BO",
                "CO",
                "SIMPLE",
                "AMO",
                name="product",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("value", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("charges", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("realised_pnl", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("cash_amount", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0 AND price > 0", name=op.f("ck_trades_positive")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_trades_client_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_trades_order_id")),
        sa.ForeignKeyConstraint(["token"], ["instruments.token"], name=op.f("fk_trades_token")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trades")),
        sa.UniqueConstraint(
            "order_id", "execution_id", name=op.f("uq_trades_order_id_execution_id")
        ),
    )
    op.create_index(
        op.f("ix_trades_client_id_trading_date_id"),
        "trades",
        ["client_id", "trading_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trades_trading_date"),
        "trades",
        ["trading_date"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_index(
        op.f("ix_trades_trading_date_product"), "trades", ["trading_date", "product"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "openingBalance",
                "payIn",
                "payout",
                "trade",
                "charges",
                "settlement",
                "adjustment",
                name="ledgerkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("balance", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("unsettled_amount", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("trade_id", sa.BigInteger(), nullable=True),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_ledger_entries_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["trade_id"], ["trades.id"], name=op.f("fk_ledger_entries_trade_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_client_id_reference"),
        "ledger_entries",
        ["client_id", "reference"],
        unique=True,
        postgresql_where=sa.text("reference IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_entries_client_id_trading_date_id"),
        "ledger_entries",
        ["client_id", "trading_date", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_ledger_entries_client_id_trading_date_id"), table_name="ledger_entries")
    op.drop_index(
        op.f("ix_ledger_entries_client_id_reference"),
        table_name="ledger_entries",
        postgresql_where=sa.text("reference IS NOT NULL"),
    )
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_trades_trading_date_product"), table_name="trades")
    op.drop_index(op.f("ix_trades_trading_date"), table_name="trades", postgresql_using="brin")
    op.drop_index(op.f("ix_trades_client_id_trading_date_id"), table_name="trades")
    op.drop_table("trades")
    op.drop_index(
        op.f("ix_standing_instructions_status_expires_on"), table_name="standing_instructions"
    )
    op.drop_table("standing_instructions")
    op.drop_index(op.f("ix_outbox_commands_sent_at"), table_name="outbox_commands")
    op.drop_table("outbox_commands")
    op.drop_table("order_events")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_client_id_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_basket_legs_basket_id"), table_name="basket_legs")
    op.drop_table("basket_legs")
    op.drop_table("sign_in_codes")
    op.drop_table("settled_sessions")
    op.drop_table("scans")
    op.drop_index(op.f("ix_price_triggers_token_is_above_price"), table_name="price_triggers")
    op.drop_index(op.f("ix_price_triggers_kind_owner_id"), table_name="price_triggers")
    op.drop_table("price_triggers")
    op.drop_index(op.f("ix_positions_token"), table_name="positions")
    op.drop_table("positions")
    op.drop_index(op.f("ix_pnl_adjustments_client_id_trading_date"), table_name="pnl_adjustments")
    op.drop_table("pnl_adjustments")
    op.drop_index(
        "ix_orders_working",
        table_name="orders",
        postgresql_where=sa.text(
            "orders.status IN ('pending', 'triggerPending', 'open', 'partiallyFilled')"
        ),
    )
    op.drop_index(
        op.f("ix_orders_parent_id"),
        table_name="orders",
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_orders_client_id_trading_date_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_client_id_request_key"), table_name="orders")
    op.drop_index(
        "ix_orders_brackets",
        table_name="orders",
        postgresql_where=sa.text("orders.bracket_qty > 0"),
    )
    op.drop_table("orders")
    op.drop_index(op.f("ix_holdings_token"), table_name="holdings")
    op.drop_table("holdings")
    op.drop_table("funds")
    op.drop_index(
        "ix_fund_transfers_unresolved",
        table_name="fund_transfers",
        postgresql_where=sa.text("fund_transfers.status IN ('initiated', 'processing')"),
    )
    op.drop_index(op.f("ix_fund_transfers_client_id_id"), table_name="fund_transfers")
    op.drop_table("fund_transfers")
    op.drop_index(op.f("ix_expired_positions_token"), table_name="expired_positions")
    op.drop_index(op.f("ix_expired_positions_client_id"), table_name="expired_positions")
    op.drop_table("expired_positions")
    op.drop_index(op.f("ix_conversions_trading_date_client_id"), table_name="conversions")
    op.drop_table("conversions")
    op.drop_index(op.f("ix_client_sessions_expires_at"), table_name="client_sessions")
    op.drop_index(op.f("ix_client_sessions_client_id"), table_name="client_sessions")
    op.drop_table("client_sessions")
    op.drop_table("baskets")
    op.drop_table("stored_quotes")
    op.drop_index(op.f("ix_fix_sent_messages_request_id"), table_name="fix_sent_messages")
    op.drop_table("fix_sent_messages")
    op.drop_table("fee_rules")
    op.drop_table("daily_values")
    op.drop_table("corporate_actions")
    op.drop_table("clients")
    op.drop_table("candles")
    op.drop_table("statutory_rates")
    op.drop_table("special_sessions")
    op.drop_table("scheduler_checkpoint")
    op.drop_table("plans")
    op.drop_table("market_hours")
    op.drop_index(op.f("ix_instruments_underlying_token"), table_name="instruments")
    op.drop_table("instruments")
    op.drop_table("import_jobs")
    op.drop_table("holidays")
    op.drop_table("fix_session_states")
    op.drop_index(op.f("ix_failed_reports_attempted_at"), table_name="failed_reports")
    op.drop_table("failed_reports")
    op.drop_table("failed_job_runs")
