from ironline.rate_limits import RateLimit
from ironline.schemas import ApiModel


class RecordedEmail(ApiModel):
    recipient: str
    subject: str
    body: str


class RecordingMailer:
    """Prints each email and keeps it in `messages`."""

    def __init__(self) -> None:
        self.messages: list[RecordedEmail] = []

    async def send(self, recipient: str, subject: str, body: str) -> None:
        self.messages.append(RecordedEmail(recipient=recipient, subject=subject, body=body))
        print(f"Email to {recipient}: {subject}\n{body}", flush=True)


class UnlimitedRateLimiter:
    """Lets tests create many accounts from one address."""

    def check(self, limit: RateLimit, key: str) -> None:
        pass
