"""The real mailer, through the API, against a local SMTP server."""

import email
import email.policy
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session
from flask import current_app
from flask.testing import FlaskClient

from dev.mailbox import SentEmail
from lacet.accounts.email.mailer import SmtpMailer
from lacet.adapters import get_adapters
from lacet.settings import Settings, get_settings
from tests.accounts.requests import EMAIL, request_email_code, submit_email_code
from tests.responses import get_error
from tests.sockets import LOOPBACK_HOST, find_unused_port, open_silent_server

TRUSTED_AUTHORITY = trustme.CA()
DELIVERY_FAILURE = (503, "email_delivery_failed")


class InMemoryHandler:
    def __init__(self) -> None:
        self.envelopes: list[Envelope] = []

    async def handle_DATA(  # noqa: N802  # aiosmtpd finds its hooks by name.
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        self.envelopes.append(envelope)
        return "250 OK"


def authenticate_login(
    _server: SMTP, _session: Session, _envelope: Envelope, _mechanism: str, login: LoginPassword
) -> AuthResult:
    return AuthResult(success=login == (b"lacet", b"password"), handled=False)


@contextmanager
def run_smtp_server(
    port: int, security: str = "starttls", authority: trustme.CA = TRUSTED_AUTHORITY
) -> Iterator[list[Envelope]]:
    """With "starttls", the server refuses mail before both STARTTLS and a login."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
    has_starttls = security == "starttls"
    handler = InMemoryHandler()
    controller = Controller(
        handler,
        hostname=LOOPBACK_HOST,
        port=port,
        ready_timeout=30,
        ssl_context=tls_context if security == "tls" else None,
        tls_context=tls_context if has_starttls else None,
        require_starttls=has_starttls,
        auth_required=has_starttls,
        auth_require_tls=has_starttls,
        authenticator=authenticate_login,
    )
    controller.start()
    try:
        yield handler.envelopes
    finally:
        controller.stop()


def install_smtp_mailer(port: int, **setting_overrides: object) -> None:
    smtp_settings = {"smtp_port": port, "smtp_username": "lacet", "smtp_password": "password"}
    settings = Settings(**{**dict(get_settings()), **smtp_settings, **setting_overrides})
    current_app.extensions["adapters"] = replace(get_adapters(), mailer=SmtpMailer(settings))


@pytest.fixture(autouse=True)
def trust_test_authority(monkeypatch: pytest.MonkeyPatch, tmp_path: Path) -> None:
    certificate_path = tmp_path / "authority.pem"
    TRUSTED_AUTHORITY.cert_pem.write_to_path(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.fixture
def port() -> int:
    return find_unused_port()


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
def test_delivered_code_signs_in(client: FlaskClient, port: int, security: str) -> None:
    install_smtp_mailer(port, smtp_security=security)

    with run_smtp_server(port, security) as envelopes:
        request_email_code(client)

    [envelope] = envelopes
    message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.SMTP)
    assert envelope.rcpt_tos == [EMAIL]
    assert submit_email_code(client, SentEmail.from_message(message).code).status_code == 200


def test_wrong_password_fails_delivery(client: FlaskClient, port: int) -> None:
    install_smtp_mailer(port, smtp_password="wrong")

    with run_smtp_server(port):
        assert get_error(request_email_code(client)) == DELIVERY_FAILURE


def test_untrusted_certificate_fails_delivery(client: FlaskClient, port: int) -> None:
    install_smtp_mailer(port)

    with run_smtp_server(port, authority=trustme.CA()):
        assert get_error(request_email_code(client)) == DELIVERY_FAILURE


def test_server_without_starttls_fails_delivery(client: FlaskClient, port: int) -> None:
    install_smtp_mailer(port)

    with run_smtp_server(port, security="none"):
        assert get_error(request_email_code(client)) == DELIVERY_FAILURE


def test_unresponsive_server_times_out(client: FlaskClient) -> None:
    with open_silent_server() as port:
        install_smtp_mailer(port, smtp_timeout_s=0.1)

        assert get_error(request_email_code(client)) == DELIVERY_FAILURE


def test_delivery_recovers_when_server_returns(client: FlaskClient, port: int) -> None:
    install_smtp_mailer(port)
    assert get_error(request_email_code(client)) == DELIVERY_FAILURE

    with run_smtp_server(port):
        assert request_email_code(client).status_code == 202
