import secrets

# No 0, O, 1, I or L, which are misread when a code is copied by eye.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Return `text` in upper case, without whitespace."""
    return "".join(text.split()).upper()
