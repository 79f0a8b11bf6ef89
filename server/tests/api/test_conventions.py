from dataclasses import replace

from dev.server.app import create_dev_app


def test_health_answers_200(server):
    assert server.get("/health").status_code == 200


def test_health_answers_503_without_redis(config, migrated_rows, tmp_path):
    app = create_dev_app(
        replace(
            config,
            redis_url=f"unix://{tmp_path}/missing.sock",
            flask_settings={"RATELIMIT_STORAGE_URI": "memory://"},
        )
    )

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "SERVICE_UNAVAILABLE")


def test_unknown_path_has_the_error_shape(server):
    response = server.get("/missing")

    assert response.status_code == 404
    assert set(response.json) == {"code", "message"}


def test_invalid_field_is_named_in_camel_case(server):
    response = server.post("/auth/code", {"clientId": "not an id"})

    assert response.status_code == 422
    assert response.json["fields"] == {"clientId": "A client ID has up to 20 letters and digits."}


def test_malformed_json_is_refused(server):
    response = server.send_request("POST", "/auth/code", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "BAD_REQUEST")


def test_text_that_postgresql_cannot_store_is_refused(server):
    body = {"clientId": "AB1", "code": "123456", "deviceName": "a\0b"}

    assert "deviceName" in server.post("/auth/verify", body).json["fields"]


def test_oversized_body_is_refused(server):
    assert server.post("/auth/code", {"clientId": "A" * 100_000}).status_code == 413


def test_unchanged_read_is_revalidated_without_a_body(server):
    headers = {"Accept-Encoding": "gzip"}
    etag = server.send_request("GET", "/broker", headers=headers).headers["ETag"]

    response = server.send_request("GET", "/broker", headers=headers | {"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_read_is_compressed(server):
    response = server.send_request("GET", "/broker", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_cors_allows_a_configured_origin(server, config):
    origin = config.cors_origins[0]

    response = server.send_request("GET", "/broker", headers={"Origin": origin})

    assert response.headers["Access-Control-Allow-Origin"] == origin


def test_cors_refuses_any_other_origin(server):
    response = server.send_request("GET", "/broker", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_control_routes_answer_only_loopback_peers(server):
    response = server.send_request("GET", "/dev/clock", environ_base={"REMOTE_ADDR": "192.0.2.7"})

    assert response.status_code == 404


def test_broker_reports_simulated_prices(server):
    assert server.get("/broker").json["arePricesSimulated"] is True
