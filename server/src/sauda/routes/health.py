from flask_smorest import Blueprint

from sauda.services.health import check_storage

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200)
def get_health() -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis do, and 503 otherwise."""
    check_storage()
    return {"status": "ok"}
