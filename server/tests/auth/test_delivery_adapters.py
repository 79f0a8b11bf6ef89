import socket
import ssl
import threading
from dataclasses import replace
from email import message_from_bytes

import pytest
import requests
from aiosmtpd.controller import Controller
from werkzeug import Request, Response
from werkzeug.serving import make_server

from dev.deployment.process import find_free_port
from dev.server.app import create_dev_app
from sauda.adapters import smtp_mail
from sauda.adapters.http_sms import HttpSmsSender
from sauda.adapters.smtp_mail import SmtpMailSender
from tests.support.smtp_inbox import Inbox


@pytest.fixture
def smtp_server(certificate_path):
    port = find_free_port()
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    controller = Controller(
        Inbox(), hostname="127.0.0.1", port=port, ready_timeout=30, tls_context=tls_context
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def sms_gateway():
    bodies = []

    @Request.application
    def accept_sms(request):
        bodies.append(request.json)
        return Response(status=200 if request.authorization.token == "right-key" else 401)

    gateway = make_server("127.0.0.1", 0, accept_sms)
    threading.Thread(target=gateway.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{gateway.port}", bodies
    gateway.shutdown()


def send_code_by_mail(config, port):
    mail_settings = {
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": port,
        "MAIL_USE_TLS": True,
        "MAIL_DEFAULT_SENDER": "codes@sauda.example",
    }
    with create_dev_app(replace(config, flask_settings=mail_settings)).app_context():
        SmtpMailSender().send_mail("asha@sauda.example", "Your code", "123456")


def test_mail_reaches_an_smtp_server(config, smtp_server, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_code_by_mail(config, smtp_server.port)

    (envelope,) = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == ["asha@sauda.example"]
    assert message_from_bytes(envelope.content).get_payload().strip() == "123456"


def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(config, smtp_server):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_code_by_mail(config, smtp_server.port)


def test_mail_to_a_silent_server_times_out(config, monkeypatch):
    monkeypatch.setattr(smtp_mail, "TIMEOUT_SECONDS", 0.1)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(OSError, match="timed out"),
    ):
        send_code_by_mail(config, listener.getsockname()[1])


def test_sms_carries_the_dlt_template_id(sms_gateway):
    url, bodies = sms_gateway

    HttpSmsSender(url, "right-key", "SAUDAX", "1107").send_sms("+910000000001", "Hello")

    assert bodies == [
        {"to": "+910000000001", "text": "Hello", "senderId": "SAUDAX", "templateId": "1107"}
    ]


def test_refused_sms_raises(sms_gateway):
    url, _ = sms_gateway

    with pytest.raises(requests.HTTPError):
        HttpSmsSender(url, "wrong-key", "SAUDAX", "1107").send_sms("+910000000001", "Hello")
