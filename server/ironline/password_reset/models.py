from datetime import datetime

from sqlalchemy.orm import Mapped

from ironline.auth.models import create_user_id_column
from ironline.database import Base


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
