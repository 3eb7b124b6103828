"""A mailer that prints each message and lists it at `GET /dev/emails?to=`."""

import re
from email.message import EmailMessage
from ipaddress import ip_address
from typing import Self

from flask import Blueprint, abort, request
from pydantic import BaseModel

from lacet.accounts.email.codes import CODE_LENGTH
from lacet.redis_client import build_redis_key, get_redis

MAX_EMAIL_COUNT = 500
MAILBOX_KEY = "dev-emails"

blueprint = Blueprint("dev_mailbox", __name__)


class SentEmail(BaseModel):
    to: str
    subject: str
    text: str
    code: str

    @classmethod
    def from_message(cls, message: EmailMessage) -> Self:
        text_part, _html_part = message.iter_parts()
        text = text_part.get_content()
        [code] = re.findall(rf"\d{{{CODE_LENGTH}}}", text)
        return cls(to=str(message["To"]), subject=str(message["Subject"]), text=text, code=code)


class PrintingMailer:
    """Keeps the messages in Redis, so that any web worker can list them."""

    def send_message(self, message: EmailMessage) -> None:
        email = SentEmail.from_message(message)
        print(f"Email to {email.to}: {email.subject}", flush=True)
        key = build_redis_key(MAILBOX_KEY)
        get_redis().lpush(key, email.model_dump_json())
        get_redis().ltrim(key, 0, MAX_EMAIL_COUNT - 1)


@blueprint.get("/dev/emails")
def list_emails() -> dict[str, object]:
    """List the messages, newest first. Loopback only: the dev server also listens on the LAN."""
    if not ip_address(str(request.remote_addr).removeprefix("::ffff:")).is_loopback:
        abort(404)
    recipient = request.args.get("to", "").strip().lower()
    entries = get_redis().lrange(build_redis_key(MAILBOX_KEY), 0, -1)
    emails = map(SentEmail.model_validate_json, entries)
    return {"emails": [email.model_dump() for email in emails if recipient in ("", email.to)]}
