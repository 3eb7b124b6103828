from datetime import timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from importlib.resources import files

from flask import render_template

from lacet.accounts.email.texts import TEXTS_BY_LANGUAGE
from lacet.clock import get_current_time
from lacet.enums import Language
from lacet.settings import get_settings

LOGO_FILE = files("lacet.accounts.email") / "logo.png"
LOGO_CONTENT_ID = "logo@lacet"


def build_sign_in_email(
    recipient: str, code: str, lifetime: timedelta, language: Language
) -> EmailMessage:
    texts = TEXTS_BY_LANGUAGE[language]
    context = {
        "code": code,
        "language": language,
        "lifetime_minutes": lifetime // timedelta(minutes=1),
        "logo_content_id": LOGO_CONTENT_ID,
        "texts": texts,
    }
    text = render_template("accounts/sign_in_email.txt", **context)
    html = render_template("accounts/sign_in_email.html", **context)

    message = _build_empty_message(recipient, texts.subject.format(code=code))
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    _text_part, html_part = message.iter_parts()
    html_part.add_related(LOGO_FILE.read_bytes(), "image", "png", cid=f"<{LOGO_CONTENT_ID}>")
    return message


def _build_empty_message(recipient: str, subject: str) -> EmailMessage:
    email_sender = get_settings().email_sender
    sender = Address(email_sender.name, addr_spec=email_sender.email)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    return message
