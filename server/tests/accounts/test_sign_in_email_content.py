import re
from dataclasses import astuple
from email.message import EmailMessage

import pytest
from flask.testing import FlaskClient

from lacet.accounts.email.texts import TEXTS_BY_LANGUAGE
from lacet.enums import Language
from tests.accounts.fakes import InMemoryMailer
from tests.accounts.requests import EMAIL, request_email_code


def get_part(message: EmailMessage, content_type: str) -> EmailMessage:
    [part] = (part for part in message.walk() if part.get_content_type() == content_type)
    return part


@pytest.mark.parametrize("content_type", ["text/plain", "text/html"])
@pytest.mark.parametrize(
    ("language", "expected_validity"),
    [("fr", "valable 10\u00a0minutes"), ("en", "valid for 10\u00a0minutes")],
)
def test_body_gives_code_and_validity_in_requested_language(
    client: FlaskClient,
    mailer: InMemoryMailer,
    content_type: str,
    language: str,
    expected_validity: str,
) -> None:
    request_email_code(client, language=language)

    body = get_part(mailer.messages[0], content_type).get_content()
    assert mailer.get_last_email().code in body
    assert expected_validity in body


def test_headers_give_sender_recipient_and_code(
    client: FlaskClient, mailer: InMemoryMailer
) -> None:
    request_email_code(client)

    [message] = mailer.messages
    assert (message["From"], message["To"]) == ("Lacet <bonjour@example.com>", EMAIL)
    assert message["Subject"] == f"{mailer.get_last_email().code} est votre code de connexion Lacet"


def test_html_refers_only_to_embedded_logo(client: FlaskClient, mailer: InMemoryMailer) -> None:
    request_email_code(client)

    [message] = mailer.messages
    references = re.findall(r'(?:src|href)="(.*?)"', get_part(message, "text/html").get_content())
    assert references == [f"cid:{get_part(message, 'image/png')['Content-ID'].strip('<>')}"]


def test_french_texts_use_french_typography() -> None:
    text = " ".join(astuple(TEXTS_BY_LANGUAGE[Language.FR]))

    assert re.findall(r"['\"]|[^\u00a0][:;?!]", text) == []
