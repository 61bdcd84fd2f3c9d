from uuid import uuid4


def create_id() -> str:
    return str(uuid4())
