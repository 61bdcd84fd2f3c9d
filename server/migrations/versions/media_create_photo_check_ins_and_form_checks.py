"""Create photo check-ins and form checks"""

import sqlalchemy as sa
from alembic import op

revision = "media"
down_revision = "social"


def upgrade() -> None:
    op.create_table(
        "form_checks",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("exercise_id", sa.String(), nullable=False),
        sa.Column(
            "lift",
            sa.Enum(
                "bench",
                "deadlift",
                "squat",
                "row",
                "overhead_press",
                name="trackedlift",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("video_path", sa.String(), nullable=False),
        sa.Column("job_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_form_checks_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_form_checks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_checks")),
        sa.UniqueConstraint("job_id", name=op.f("uq_form_checks_job_id")),
    )
    with op.batch_alter_table("form_checks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_form_checks_user_id"), ["user_id"], unique=False)

    op.create_table(
        "photo_checkins",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("image_path", sa.String(), nullable=False),
        sa.Column("job_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_photo_checkins_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photo_checkins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_checkins")),
        sa.UniqueConstraint("job_id", name=op.f("uq_photo_checkins_job_id")),
    )
    with op.batch_alter_table("photo_checkins", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_photo_checkins_user_id"), ["user_id"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("photo_checkins", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_photo_checkins_user_id"))

    op.drop_table("photo_checkins")
    with op.batch_alter_table("form_checks", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_form_checks_user_id"))

    op.drop_table("form_checks")
