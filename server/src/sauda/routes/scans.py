from typing import Any

from flask import Response

from sauda.domain.scanner.fields import SCAN_FIELDS
from sauda.domain.scanner.templates import TEMPLATE_GROUPS
from sauda.models.scan import Scan
from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.routes.path_parameters import ID_PARAMETER
from sauda.schemas.scans import (
    ScanCatalogSchema,
    ScanInputSchema,
    ScanListSchema,
    ScanResultSchema,
    ScanRunSchema,
    ScanSchema,
)
from sauda.services.rate_limits import limiter
from sauda.services.scans import runs, saved

SCAN_PATH = f"/scans/{ID_PARAMETER}"

blueprint = create_client_blueprint("scans")


@blueprint.get("/scans/catalog")
@blueprint.response(200, ScanCatalogSchema)
def get_catalog() -> dict[str, Any]:
    """Get the fields that a condition can test, and the built-in templates."""
    return {"scan_fields": SCAN_FIELDS, "template_groups": TEMPLATE_GROUPS}


@blueprint.post("/scans/run")
@limiter.limit(
    "60 per minute",
    key_func=lambda: get_current_client().id,
    error_message="You have run many scans. Try again in a minute.",
)
@blueprint.arguments(ScanRunSchema, as_kwargs=True)
@blueprint.response(200, ScanResultSchema)
def run_scan(scan_id: int | None = None, **definition: Any) -> Response:
    """Run a scan. Lists the 100 most traded matches, with the values that matched."""
    if scan_id is not None:
        saved.record_scan_run(get_current_client().id, scan_id)
    return Response(runs.run_scan(**definition), mimetype="application/json")


@blueprint.get("/scans")
@blueprint.response(200, ScanListSchema)
def list_scans() -> dict[str, Any]:
    """List the saved scans, newest first."""
    return {"items": saved.list_scans(get_current_client().id)}


@blueprint.post("/scans")
@blueprint.arguments(ScanInputSchema)
@blueprint.response(201, ScanSchema)
def create_scan(scan: dict[str, Any]) -> Scan:
    """Save a scan. Repeating the request does not save a second one."""
    return saved.create_scan(get_current_client().id, **scan)


@blueprint.put(SCAN_PATH)
@blueprint.arguments(ScanInputSchema)
@blueprint.response(200, ScanSchema)
def update_scan(scan: dict[str, Any], id: int) -> Scan:
    """Replace a saved scan."""
    return saved.update_scan(get_current_client().id, id, **scan)


@blueprint.delete(SCAN_PATH)
@blueprint.response(204)
def delete_scan(id: int) -> None:
    """Delete a saved scan."""
    saved.delete_scan(get_current_client().id, id)
