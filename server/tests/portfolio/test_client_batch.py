import pytest
from sqlalchemy import Text, cast, func, select

from sauda.services.jobs import client_batch
from tests.support.database import record_statements


@pytest.mark.parametrize(
    ("table_name", "expected_count"), [("outbox_commands", 10), ("settled_sessions", 4)]
)
def test_a_long_job_refreshes_statistics(app, app_context, monkeypatch, table_name, expected_count):
    monkeypatch.setattr(client_batch, "CLIENTS_PER_ANALYZE", 2)
    client_ids = select(cast(func.generate_series(1, 20), Text))

    with record_statements(app) as statements:
        client_batch.run_for_clients(client_ids, lambda client_id: None)

    assert statements.count(f"ANALYZE (SKIP_LOCKED) {table_name}") == expected_count
