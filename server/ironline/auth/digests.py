import hashlib
import hmac

from ironline.config import Settings


def compute_digest(settings: Settings, value: str) -> str:
    """Return a keyed digest, so that a copy of the database does not reveal a short `value`."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), hashlib.sha256).hexdigest()
