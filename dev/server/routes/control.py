"""The /dev routes, with which tests and developers control the stand-ins."""

from ipaddress import ip_address

from flask import Blueprint, abort, request

from dev.server.routes import bank, clients, clock, market

control_blueprint = Blueprint("dev", __name__, url_prefix="/dev")
control_blueprint.register_blueprint(bank.blueprint)
control_blueprint.register_blueprint(clients.blueprint)
control_blueprint.register_blueprint(clock.blueprint)
control_blueprint.register_blueprint(market.blueprint)


@control_blueprint.before_request
def require_loopback_peer() -> None:
    """Keep the local network out: these routes open sessions without a code."""
    if request.remote_addr is None or not ip_address(request.remote_addr).is_loopback:
        abort(404)
