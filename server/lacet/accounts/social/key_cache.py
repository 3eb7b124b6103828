from datetime import datetime, timedelta

import httpx
import structlog
from joserfc.errors import JoseError
from joserfc.jwk import GuestProtocol, KeySet

from lacet.clock import get_current_time
from lacet.errors import ErrorCode, ServiceError

logger = structlog.stdlib.get_logger(__name__)

MAX_AGE = timedelta(hours=1)
# An unknown key id may mean a rotation, but must not let each forged token cause a download.
MIN_REFRESH_INTERVAL = timedelta(minutes=1)


class SigningKeyCache:
    """A provider's public keys (JWKS)."""

    def __init__(self, http_client: httpx.Client, url: str) -> None:
        self._http_client = http_client
        self._url = url
        self._entry: tuple[KeySet, datetime] | None = None

    def get_key_set(self, token: GuestProtocol) -> KeySet:
        if self._entry is not None:
            key_set, fetched_at = self._entry
            is_key_known = any(key.kid == token.headers().get("kid") for key in key_set)
            max_age = MAX_AGE if is_key_known else MIN_REFRESH_INTERVAL
            if get_current_time() - fetched_at < max_age:
                return key_set
        key_set = self._fetch_key_set()
        self._entry = (key_set, get_current_time())
        return key_set

    def _fetch_key_set(self) -> KeySet:
        try:
            return KeySet.import_key_set(self._http_client.get(self._url).raise_for_status().json())
        except (httpx.HTTPError, JoseError, KeyError, ValueError) as error:
            logger.error("signing_keys_unavailable", url=self._url, exc_info=error)
            raise ServiceError(
                ErrorCode.SOCIAL_PROVIDER_UNAVAILABLE, f"cannot fetch signing keys from {self._url}"
            ) from error
