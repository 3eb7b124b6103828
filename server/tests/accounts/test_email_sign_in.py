from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from sqlalchemy import select, update

from lacet.accounts.models import EmailCode
from lacet.database import db
from tests.accounts.fakes import InMemoryMailer
from tests.accounts.requests import (
    EMAIL,
    parse_session,
    request_email_code,
    sign_in_by_email,
    submit_email_code,
)
from tests.builders import build_bearer_headers, create_user
from tests.responses import get_error


@pytest.fixture
def code(client: FlaskClient, mailer: InMemoryMailer) -> str:
    request_email_code(client)
    return mailer.get_last_email().code


def build_wrong_code(code: str) -> str:
    return "111111" if code != "111111" else "222222"


def submit_wrong_codes(client: FlaskClient, code: str, attempt_count: int) -> None:
    for _ in range(attempt_count):
        submit_email_code(client, build_wrong_code(code))


def age_stored_code(age: timedelta) -> None:
    db.session.execute(update(EmailCode).values(expires_at=EmailCode.expires_at - age))
    db.session.commit()


def test_first_sign_in_creates_account_without_display_name(client: FlaskClient, code: str) -> None:
    session = parse_session(submit_email_code(client, code))

    account = client.get("/account", headers=build_bearer_headers(session.token)).get_json()
    assert (account["email"], account["displayName"]) == (EMAIL, None)


def test_address_case_and_surrounding_spaces_are_ignored(
    client: FlaskClient, mailer: InMemoryMailer
) -> None:
    user = create_user(email=EMAIL)

    session = sign_in_by_email(client, mailer, f"  {EMAIL.upper()} ")

    assert session.user.id == user.id


def test_code_request_does_not_reveal_whether_account_exists(client: FlaskClient) -> None:
    create_user(email="known@example.com")

    known = request_email_code(client, "known@example.com")
    unknown = request_email_code(client, "unknown@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (202, b"{}")


def test_code_and_address_are_stored_as_digests(code: str) -> None:
    stored_code = db.session.scalars(select(EmailCode)).one()

    digests = [bytes.fromhex(stored_code.code_digest), bytes.fromhex(stored_code.email_digest)]
    assert [len(digest) for digest in digests] == [32, 32]


def test_wrong_code_is_refused(client: FlaskClient, code: str) -> None:
    response = submit_email_code(client, build_wrong_code(code))

    assert get_error(response) == (400, "email_code_invalid")


def test_code_is_refused_for_another_address(client: FlaskClient, code: str) -> None:
    response = submit_email_code(client, code, "other@example.com")

    assert get_error(response) == (400, "email_code_expired")


def test_code_is_single_use_under_concurrency(app: APIFlask, code: str) -> None:
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: submit_email_code(app.test_client(), code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_is_valid_for_nine_minutes(client: FlaskClient, code: str) -> None:
    age_stored_code(timedelta(minutes=9))

    assert submit_email_code(client, code).status_code == 200


def test_code_expires_after_ten_minutes(client: FlaskClient, code: str) -> None:
    age_stored_code(timedelta(minutes=10))

    assert get_error(submit_email_code(client, code)) == (400, "email_code_expired")


def test_correct_code_is_accepted_on_fifth_attempt(client: FlaskClient, code: str) -> None:
    submit_wrong_codes(client, code, attempt_count=4)

    assert submit_email_code(client, code).status_code == 200


def test_correct_code_is_refused_on_sixth_attempt(client: FlaskClient, code: str) -> None:
    submit_wrong_codes(client, code, attempt_count=5)

    assert get_error(submit_email_code(client, code)) == (400, "email_code_attempts_exceeded")


def test_concurrent_guesses_each_count_as_an_attempt(app: APIFlask, code: str) -> None:
    guesses = [build_wrong_code(code)] * 8

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda guess: submit_email_code(app.test_client(), guess), guesses)

    assert list(map(get_error, responses)).count((400, "email_code_invalid")) == 4


def test_new_code_resets_attempt_count(
    client: FlaskClient, mailer: InMemoryMailer, code: str
) -> None:
    submit_wrong_codes(client, code, attempt_count=5)

    session = sign_in_by_email(client, mailer)

    assert session.user.email == EMAIL


@pytest.mark.parametrize(
    "email",
    [
        "",
        "lou",
        "lou@example.com, other@example.com",
        "lou@example.com\r\nBcc: other@example.com",
        "=?utf-8?q?other?=@example.com",
        f"{'a' * 300}@example.com",
    ],
    ids=["empty", "no-domain", "list", "line-break", "encoded-word", "too-long"],
)
def test_invalid_address_is_refused(client: FlaskClient, email: str) -> None:
    assert get_error(request_email_code(client, email)) == (422, "validation_failed")
