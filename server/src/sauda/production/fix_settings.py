import ssl
from collections.abc import Mapping
from datetime import time
from typing import Any

from sauda.adapters.fix.settings import SessionSettings


def build_session_settings(
    settings: Mapping[str, Any], prefix: str, daily_reset_time: time | None
) -> SessionSettings:
    return SessionSettings(
        host=settings[f"{prefix}_HOST"],
        port=settings[f"{prefix}_PORT"],
        sender_comp_id=settings[f"{prefix}_SENDER_COMP_ID"],
        target_comp_id=settings[f"{prefix}_TARGET_COMP_ID"],
        password=settings[f"{prefix}_PASSWORD"],
        heartbeat_seconds=settings["FIX_HEARTBEAT_SECONDS"],
        daily_reset_time=daily_reset_time,
        tls_context=_build_tls_context(settings) if settings["FIX_USE_TLS"] else None,
    )


def _build_tls_context(settings: Mapping[str, Any]) -> ssl.SSLContext:
    try:
        context = ssl.create_default_context(cafile=settings["FIX_TLS_CA_FILE"])
        if settings["FIX_TLS_CERTIFICATE_FILE"]:
            context.load_cert_chain(
                settings["FIX_TLS_CERTIFICATE_FILE"], settings["FIX_TLS_KEY_FILE"]
            )
    except OSError as error:
        raise SystemExit(f"A file named by FIX_TLS_*_FILE cannot be loaded: {error}") from error
    return context
