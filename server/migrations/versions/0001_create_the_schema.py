"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "plans",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("depository_charge", sa.Numeric(precision=20, scale=4), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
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
        "sign_in_codes",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_sign_in_codes_client_id")
        ),
        sa.PrimaryKeyConstraint("client_id", name=op.f("pk_sign_in_codes")),
    )


def downgrade() -> None:
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_client_sessions_expires_at"), table_name="client_sessions")
    op.drop_index(op.f("ix_client_sessions_client_id"), table_name="client_sessions")
    op.drop_table("client_sessions")
    op.drop_table("fee_rules")
    op.drop_table("clients")
    op.drop_table("plans")
