import hmac

from lacet.settings import get_settings


def compute_digest(purpose: str, value: str) -> str:
    """Return a hex HMAC-SHA256 under `secret_key`; `purpose` keeps its uses independent."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
