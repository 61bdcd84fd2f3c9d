"""Hashing takes hundreds of milliseconds: call it outside transactions and the event loop."""

from passlib.hash import bcrypt_sha256

from ironline.config import Settings


def hash_password(settings: Settings, password: str) -> str:
    password_hash: str = bcrypt_sha256.using(rounds=settings.password_hash_rounds).hash(password)
    return password_hash


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a real check, so that the timing does not reveal an account.
        hash_password(settings, password)
        return False
    return bool(bcrypt_sha256.verify(password, password_hash))
