"""A client's saved scans."""

from collections.abc import Sequence

from sqlalchemy import select

from sauda.domain.scanner.conditions import ScanCondition
from sauda.domain.universe import Universe
from sauda.errors import ApiError, InvalidFieldsError, NotFoundError
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.scan import Scan
from sauda.services.context import get_now
from sauda.services.transactions import transaction

MAX_SCAN_COUNT = 50


def list_scans(client_id: str) -> Sequence[Scan]:
    statement = select(Scan).where(Scan.client_id == client_id).order_by(Scan.id.desc())
    return db.session.scalars(statement).all()


def get_scan(client_id: str, scan_id: int) -> Scan:
    scan = db.session.get(Scan, scan_id)
    if scan is None or scan.client_id != client_id:
        raise NotFoundError("scan")
    return scan


def create_scan(
    client_id: str, name: str, universe: Universe, conditions: list[ScanCondition]
) -> Scan:
    """Save a scan. A repeat of an earlier request returns the scan that it created."""
    with transaction():
        scans = _lock_scans(client_id)
        for scan in scans:
            if (scan.name, scan.universe, scan.conditions) == (name, universe, conditions):
                return scan
        _validate_unique_name(name, scans)
        if len(scans) >= MAX_SCAN_COUNT:
            message = f"You can save up to {MAX_SCAN_COUNT} scans. Delete one to save another."
            raise ApiError(422, "SCAN_LIMIT_REACHED", message)
        scan = Scan(client_id=client_id, name=name, universe=universe, conditions=conditions)
        db.session.add(scan)
    return scan


def update_scan(
    client_id: str, scan_id: int, name: str, universe: Universe, conditions: list[ScanCondition]
) -> Scan:
    with transaction():
        scans = _lock_scans(client_id)
        scan = get_scan(client_id, scan_id)
        _validate_unique_name(name, [other for other in scans if other is not scan])
        scan.name, scan.universe, scan.conditions = name, universe, conditions
    return scan


def delete_scan(client_id: str, scan_id: int) -> None:
    with transaction():
        _lock_scans(client_id)
        db.session.delete(get_scan(client_id, scan_id))


def record_scan_run(client_id: str, scan_id: int) -> None:
    with transaction():
        _lock_scans(client_id)
        get_scan(client_id, scan_id).last_run = get_now()


def _lock_scans(client_id: str) -> Sequence[Scan]:
    """Serialise the client's changes, so that the count and name checks hold at the commit."""
    # FOR NO KEY UPDATE does not block the foreign-key checks of the client's orders.
    db.session.execute(
        select(Client.id).where(Client.id == client_id).with_for_update(key_share=True)
    )
    return list_scans(client_id)


def _validate_unique_name(name: str, other_scans: Sequence[Scan]) -> None:
    if any(scan.name.casefold() == name.casefold() for scan in other_scans):
        raise InvalidFieldsError({"name": "You already have a scan with this name."})
