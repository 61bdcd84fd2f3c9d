import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
_BASE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "\u0131": "i", "æ": "ae", "œ": "oe"}
)


def normalize_name(name: str) -> str:
    """Return `name` without case, accents, spaces or punctuation."""
    decomposed_name = unicodedata.normalize("NFKD", name).casefold().translate(_BASE_LETTERS)
    return "".join(character for character in decomposed_name if character.isalnum())
