"""Checks that balances, the ledger, trades and orders agree with each other."""

from sqlalchemy import text

from sauda.models.base import db

MAX_ROWS_PER_CHECK = 100

# Each query selects the rows that break one rule. One statement reads one snapshot, so the checks
# can run while clients trade.
QUERY_BY_RULE = {
    "cash equals the sum of the ledger": """
        SELECT client_id, cash, coalesce(total, 0) AS ledger_total
        FROM funds LEFT JOIN (
            SELECT client_id, sum(amount) AS total FROM ledger_entries GROUP BY client_id
        ) AS ledger USING (client_id)
        WHERE cash <> coalesce(total, 0)
    """,
    "reserved funds equal the reservations of working orders": """
        SELECT client_id, reserved_cash + reserved_margin AS reserved, coalesce(total, 0) AS total
        FROM funds LEFT JOIN (
            SELECT client_id, sum(reserved_amount) AS total FROM orders
            WHERE status NOT IN ('filled', 'cancelled', 'rejected') GROUP BY client_id
        ) AS working USING (client_id)
        WHERE reserved_cash + reserved_margin <> coalesce(total, 0)
    """,
    "the count of open entries equals that of orders with a reservation": """
        SELECT client_id, open_entry_count, coalesce(order_count, 0) AS order_count
        FROM funds LEFT JOIN (
            SELECT client_id, count(*) AS order_count FROM orders
            WHERE reserved_amount > 0 GROUP BY client_id
        ) AS entries USING (client_id)
        WHERE open_entry_count <> coalesce(order_count, 0)
    """,
    "an order's fills and charges equal those of its trades": """
        SELECT client_id, id AS order_id, filled_qty, traded.qty AS traded_qty
        FROM orders LEFT JOIN (
            SELECT order_id, sum(qty) AS qty, sum(value) AS value, sum(charges) AS charges
            FROM trades GROUP BY order_id
        ) AS traded ON traded.order_id = orders.id
        WHERE (filled_qty, filled_value, orders.charges)
            <> (coalesce(traded.qty, 0), coalesce(traded.value, 0), coalesce(traded.charges, 0))
    """,
    "the ledger holds each trade's cash and charges": """
        SELECT client_id, id AS trade_id, cash_amount - charges AS expected, total AS ledger_total
        FROM trades LEFT JOIN (
            SELECT trade_id, sum(amount) AS total FROM ledger_entries GROUP BY trade_id
        ) AS ledger ON ledger.trade_id = trades.id
        WHERE cash_amount - charges <> coalesce(total, 0)
    """,
    "a CNC or option trade posts its whole value": """
        SELECT client_id, id AS trade_id, value, cash_amount
        FROM trades JOIN instruments USING (token)
        WHERE (product = 'CNC' OR inst_type = 'OPT')
            AND cash_amount <> CASE side WHEN 'BUY' THEN -value ELSE value END
    """,
    "every execution report has been applied": """
        SELECT request_id, execution_id, error FROM failed_reports
    """,
}


def find_ledger_discrepancies() -> list[str]:
    """Return one line for each broken rule and row, up to `MAX_ROWS_PER_CHECK` for a rule."""
    return [
        f"{rule}: " + ", ".join(f"{name}={value}" for name, value in row.items())
        for rule, query in QUERY_BY_RULE.items()
        for row in db.session.execute(text(f"{query} LIMIT {MAX_ROWS_PER_CHECK}")).mappings()
    ]
