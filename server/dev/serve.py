"""Migrates the development database and serves the API with stand-ins."""

import argparse
import logging

import structlog
import uvicorn

from dev.app import create_dev_app
from dev.seed.demo_lifter import seed_demo_lifter
from dev.seed.social import seed_social
from dev.settings import load_dev_settings
from ironline.migrate import migrate_database
from ironline.request_logging import configure_logging


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--seed", action="store_true", help="create the demo lifter and a crew")
    parser.add_argument("--verbose", action="store_true", help="log every request")
    arguments = parser.parse_args()

    level = logging.INFO if arguments.verbose else logging.WARNING
    configure_logging(structlog.dev.ConsoleRenderer(colors=False), level)
    settings = load_dev_settings()
    migrate_database(settings.database_url)
    app = create_dev_app(settings)
    if arguments.seed:
        demo_user_id = seed_demo_lifter(app.state.database, settings)
        seed_social(app.state.database, demo_user_id)
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_config=None, access_log=False)


if __name__ == "__main__":
    main()
