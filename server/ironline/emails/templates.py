"""The texts of emails to users: one file per language in `locales/`."""

from functools import cache
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

LOCALE_DIRECTORY = Path(__file__).with_name("locales")
FALLBACK_LANGUAGE = "en"


class EmailText(BaseModel):
    subject: str
    body: str


@cache
def load_templates() -> dict[str, dict[str, EmailText]]:
    """Return the templates by language and name."""
    adapter = TypeAdapter(dict[str, EmailText])
    paths = LOCALE_DIRECTORY.glob("*.json")
    return {path.stem: adapter.validate_json(path.read_bytes()) for path in paths}


def render_email(name: str, language: str, **values: str | int) -> EmailText:
    templates = load_templates()
    template = templates.get(language, templates[FALLBACK_LANGUAGE])[name]
    return EmailText(subject=template.subject, body=template.body.format_map(values))
