import hmac

from daymark.core.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: object) -> str:
    """Hash `parts` with the server's secret, so that a database copy does not reveal them."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, "\0".join(map(str, parts)).encode(), "sha256").hex()
