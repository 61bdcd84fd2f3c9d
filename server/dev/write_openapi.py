"""Writes `openapi.json`, from which the app's client and limits are generated."""

import json

from dev.app import create_dev_app
from dev.settings import SERVER_DIRECTORY, load_dev_settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    document = create_dev_app(load_dev_settings()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
