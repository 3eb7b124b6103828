"""Builds the clients of the providers that the settings configure."""

import httpx

from lacet.accounts.models import SocialProvider
from lacet.accounts.settings import AccountSettings
from lacet.accounts.social.apple import AppleTokenClient, create_apple_verifier
from lacet.accounts.social.google import create_google_verifier
from lacet.accounts.social.verifier import SocialTokenVerifier


def create_token_verifiers(
    settings: AccountSettings, http_client: httpx.Client
) -> dict[SocialProvider, SocialTokenVerifier]:
    verifiers: dict[SocialProvider, SocialTokenVerifier] = {}
    if client_id := settings.apple_client_id:
        verifiers[SocialProvider.APPLE] = create_apple_verifier(http_client, client_id)
    if client_ids := settings.google_client_ids:
        verifiers[SocialProvider.GOOGLE] = create_google_verifier(http_client, client_ids)
    return verifiers


def create_apple_token_client(
    settings: AccountSettings, http_client: httpx.Client
) -> AppleTokenClient | None:
    client_id, team_id = settings.apple_client_id, settings.apple_team_id
    key_id, private_key = settings.apple_key_id, settings.apple_private_key
    if not (client_id and team_id and key_id and private_key):
        return None
    return AppleTokenClient(http_client, client_id, team_id, key_id, private_key.get_secret_value())
