import httpx
from apiflask import APIFlask

from lacet.accounts.email.codes import generate_random_code
from lacet.accounts.email.mailer import SmtpMailer
from lacet.accounts.social.providers import create_apple_token_client, create_token_verifiers
from lacet.adapters import Adapters
from lacet.app import create_app
from lacet.settings import Settings
from lacet.tiles.wmts import create_wmts_source

SOCIAL_PROVIDER_TIMEOUT_S = 5


def create_production_app(settings: Settings) -> APIFlask:
    http_client = httpx.Client(timeout=SOCIAL_PROVIDER_TIMEOUT_S)
    adapters = Adapters(
        mailer=SmtpMailer(settings),
        generate_email_code=generate_random_code,
        social_token_verifiers=create_token_verifiers(settings, http_client),
        apple_token_client=create_apple_token_client(settings, http_client),
        tile_source=create_wmts_source(settings),
    )
    return create_app(settings, adapters)
