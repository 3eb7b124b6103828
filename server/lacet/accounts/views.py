from apiflask import APIBlueprint, EmptySchema
from flask import request

from lacet.accounts import schemas
from lacet.accounts.authentication import bearer_auth, get_current_session_id, get_current_user
from lacet.accounts.email.service import authenticate_email_code, send_email_code
from lacet.accounts.models import User
from lacet.accounts.service import request_account_deletion, sign_out_device, update_profile
from lacet.accounts.sessions import create_session_token
from lacet.accounts.social.nonces import create_nonce
from lacet.accounts.social.service import authenticate_social_token
from lacet.client_address import get_client_network
from lacet.rate_limits import enforce_rate_limit
from lacet.settings import get_settings

MAX_BODY_SIZE_BYTES = 16 * 1024

blueprint = APIBlueprint("accounts", __name__, template_folder="templates")


@blueprint.before_request
def limit_body_size() -> None:
    request.max_content_length = MAX_BODY_SIZE_BYTES


@blueprint.post("/auth/email-codes")
@blueprint.input(schemas.EmailCodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=202)
def request_email_code(body: schemas.EmailCodeRequest) -> dict[str, str]:
    """Send a sign-in code, whether or not the address has an account."""
    settings = get_settings()
    _enforce_ip_rate_limit("email-code-ip", settings.email_code_ip_rate_limit)
    enforce_rate_limit(
        "email-code-address", body.email, settings.email_code_address_rate_limit, fail_open=False
    )
    send_email_code(body.email, body.language)
    return {}


@blueprint.post("/auth/sessions/email")
@blueprint.input(schemas.EmailSignIn, arg_name="body")
@blueprint.output(schemas.Session)
def create_email_session(body: schemas.EmailSignIn) -> schemas.Session:
    """Sign a device in with an email code. The first sign-in creates the account."""
    _enforce_sign_in_rate_limit()
    return _create_session(authenticate_email_code(body.email, body.code))


@blueprint.post("/auth/nonces")
@blueprint.output(schemas.Nonce)
def issue_nonce() -> schemas.Nonce:
    """Issue the single-use nonce of a social sign-in."""
    _enforce_sign_in_rate_limit()
    return schemas.Nonce(nonce=create_nonce())


@blueprint.post("/auth/sessions/social")
@blueprint.input(schemas.SocialSignIn, arg_name="body")
@blueprint.output(schemas.Session)
def create_social_session(body: schemas.SocialSignIn) -> schemas.Session:
    """Sign a device in with an Apple or Google ID token."""
    _enforce_sign_in_rate_limit()
    return _create_session(authenticate_social_token(body))


@blueprint.delete("/auth/sessions/current")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_current_session() -> str:
    """Sign this device out."""
    sign_out_device(get_current_user(), get_current_session_id())
    return ""


@blueprint.get("/account")
@blueprint.auth_required(bearer_auth)
@blueprint.output(schemas.User)
def get_account() -> schemas.User:
    return schemas.User.model_validate(get_current_user())


@blueprint.patch("/account")
@blueprint.auth_required(bearer_auth)
@blueprint.input(schemas.AccountUpdate, arg_name="body")
@blueprint.output(schemas.User)
def update_account(body: schemas.AccountUpdate) -> schemas.User:
    user = get_current_user()
    update_profile(user, body)
    return schemas.User.model_validate(user)


@blueprint.delete("/account")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    """Sign every device out and hide the user's routes. A scheduled job purges the data."""
    request_account_deletion(get_current_user())
    return ""


def _create_session(user: User) -> schemas.Session:
    return schemas.Session(token=create_session_token(user), user=schemas.User.model_validate(user))


def _enforce_sign_in_rate_limit() -> None:
    _enforce_ip_rate_limit("sign-in-ip", get_settings().sign_in_ip_rate_limit)


def _enforce_ip_rate_limit(name: str, rate_limit: str) -> None:
    enforce_rate_limit(name, get_client_network(), rate_limit, fail_open=False)
