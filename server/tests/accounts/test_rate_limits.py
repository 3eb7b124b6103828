import pytest
from flask.testing import FlaskClient

from tests.accounts.requests import EMAIL, request_email_code, submit_email_code
from tests.apps import AppFactory
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("app")


def request_nonce_status(client: FlaskClient, forwarded_for: str) -> int:
    return client.post("/auth/nonces", headers={"X-Forwarded-For": forwarded_for}).status_code


def test_code_requests_are_limited_by_address(create_test_app: AppFactory) -> None:
    client = create_test_app(email_code_address_rate_limit="1/hour").test_client()
    emails = [EMAIL, EMAIL.upper(), "other@example.com"]

    statuses = [request_email_code(client, email).status_code for email in emails]

    assert statuses == [202, 429, 202]


def test_code_requests_are_limited_by_ip(create_test_app: AppFactory) -> None:
    client = create_test_app(email_code_ip_rate_limit="1/hour").test_client()
    request_email_code(client)

    response = request_email_code(client, "other@example.com")

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_sign_in_limit_is_shared_by_web_processes(create_test_app: AppFactory) -> None:
    clients = [create_test_app(sign_in_ip_rate_limit="1/hour").test_client() for _ in range(2)]

    statuses = [submit_email_code(client, "123456").status_code for client in clients]

    assert statuses == [400, 429]


@pytest.mark.parametrize(
    ("trusted_proxy_count", "first_header", "second_header", "expected_status"),
    [
        pytest.param(0, "192.0.2.1", "192.0.2.2", 429, id="header-ignored-without-proxy"),
        pytest.param(1, "192.0.2.1", "192.0.2.2", 200, id="clients-distinct-behind-proxy"),
        pytest.param(1, "192.0.2.1", "192.0.2.2, 192.0.2.1", 429, id="client-entry-ignored"),
        pytest.param(1, "2001:db8::1", "2001:db8::2", 429, id="same-ipv6-network"),
        pytest.param(1, "::ffff:192.0.2.1", "::ffff:192.0.2.2", 200, id="ipv4-mapped-distinct"),
    ],
)
def test_client_address_comes_from_trusted_proxies_only(
    create_test_app: AppFactory,
    trusted_proxy_count: int,
    first_header: str,
    second_header: str,
    expected_status: int,
) -> None:
    app = create_test_app(sign_in_ip_rate_limit="1/hour", trusted_proxy_count=trusted_proxy_count)
    request_nonce_status(app.test_client(), first_header)

    assert request_nonce_status(app.test_client(), second_header) == expected_status
