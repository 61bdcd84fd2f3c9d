from importlib import import_module
from pathlib import Path

from fastapi import APIRouter


def load_routers() -> list[APIRouter]:
    """Return the `router` of every feature package that has a `router` module."""
    return [
        import_module(f"ironline.{router_path.parent.name}.router").router
        for router_path in sorted(Path(__file__).parent.glob("*/router.py"))
    ]
