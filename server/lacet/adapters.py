from collections.abc import Callable, Mapping
from dataclasses import dataclass

from flask import current_app

from lacet.accounts.email.mailer import Mailer
from lacet.accounts.models import SocialProvider
from lacet.accounts.social.apple import AppleTokenClient
from lacet.accounts.social.verifier import SocialTokenVerifier
from lacet.tiles.source import TileSource


@dataclass(frozen=True)
class Adapters:
    """What an entry point hands to `create_app`."""

    mailer: Mailer
    generate_email_code: Callable[[str], str]
    # Holds only the providers that are configured.
    social_token_verifiers: Mapping[SocialProvider, SocialTokenVerifier]
    apple_token_client: AppleTokenClient | None
    tile_source: TileSource


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["adapters"]
    return adapters
