import structlog

from lacet.accounts.email.codes import CODE_LIFETIME, consume_code, store_code
from lacet.accounts.email.mailer import MailDeliveryError
from lacet.accounts.email.message import build_sign_in_email
from lacet.accounts.models import User
from lacet.accounts.users import find_or_create_user
from lacet.adapters import get_adapters
from lacet.enums import Language
from lacet.errors import ErrorCode, ServiceError

logger = structlog.stdlib.get_logger(__name__)


def send_email_code(email: str, language: Language) -> None:
    adapters = get_adapters()
    code = adapters.generate_email_code(email)
    store_code(email, code)
    try:
        adapters.mailer.send_message(build_sign_in_email(email, code, CODE_LIFETIME, language))
    except MailDeliveryError as error:
        logger.error("email_delivery_failed", reason=str(error))
        raise ServiceError(
            ErrorCode.EMAIL_DELIVERY_FAILED, "the SMTP server did not accept the message"
        ) from error


def authenticate_email_code(email: str, code: str) -> User:
    consume_code(email, code)
    return find_or_create_user(email)
