import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol

from lacet.accounts.settings import AccountSettings


class MailDeliveryError(Exception):
    """The message was not accepted. Its text is safe to log: it never holds the recipient."""


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Raise MailDeliveryError unless `message` is accepted for delivery."""


class SmtpMailer:
    def __init__(self, settings: AccountSettings) -> None:
        self._settings = settings
        # Without a context, smtplib does not verify the server's certificate.
        self._tls_context = ssl.create_default_context()

    def send_message(self, message: EmailMessage) -> None:
        username, password = self._settings.smtp_username, self._settings.smtp_password
        try:
            with self._open_connection() as connection:
                if self._settings.smtp_security == "starttls":
                    connection.starttls(context=self._tls_context)
                if username and password:
                    connection.login(username, password.get_secret_value())
                connection.send_message(message)
        except OSError as error:
            raise MailDeliveryError(type(error).__name__) from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        timeout_s = self._settings.smtp_timeout_s
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout_s, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout_s)
