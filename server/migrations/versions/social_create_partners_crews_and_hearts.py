"""Create partners, crews and hearts"""

import sqlalchemy as sa
from alembic import op

revision = "social"
down_revision = "jobs"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.String(), nullable=False),
        sa.Column("blocked_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    with op.batch_alter_table("blocks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_blocks_blocked_id"), ["blocked_id"], unique=False)

    op.create_table(
        "crews",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("invite_code", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_crews_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crews")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_crews_invite_code")),
    )
    with op.batch_alter_table("crews", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_crews_owner_id"), ["owner_id"], unique=False)

    op.create_table(
        "partner_links",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("from_id", sa.String(), nullable=False),
        sa.Column("to_id", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested", "accepted", "declined", name="linkstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("compatibility", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_partner_links_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["users.id"], name=op.f("fk_partner_links_to_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partner_links")),
        sa.UniqueConstraint("from_id", "to_id", name=op.f("uq_partner_links_from_id_to_id")),
    )
    with op.batch_alter_table("partner_links", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_partner_links_to_id"), ["to_id"], unique=False)

    op.create_table(
        "partner_settings",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("discoverable", sa.Boolean(), nullable=False),
        sa.Column("gym_lat", sa.Double(), nullable=True),
        sa.Column("gym_lng", sa.Double(), nullable=True),
        sa.Column("gym_city_name", sa.String(), nullable=True),
        sa.Column("contact_line", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_partner_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_partner_settings")),
    )
    with op.batch_alter_table("partner_settings", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_partner_settings_discoverable_gym_lat_gym_lng_user_id"),
            ["discoverable", "gym_lat", "gym_lng", "user_id"],
            unique=False,
        )

    op.create_table(
        "reports",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("reporter_id", sa.String(), nullable=False),
        sa.Column("reported_id", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("details", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_id"], ["users.id"], name=op.f("fk_reports_reported_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_reports_reported_id"), ["reported_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_reports_reporter_id"), ["reporter_id"], unique=False)

    op.create_table(
        "crew_members",
        sa.Column("crew_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("joined_at", sa.DateTime(), nullable=False),
        sa.Column("joined_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["crews.id"], name=op.f("fk_crew_members_crew_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_crew_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("crew_id", "user_id", name=op.f("pk_crew_members")),
    )
    with op.batch_alter_table("crew_members", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_crew_members_user_id"), ["user_id"], unique=False)

    op.create_table(
        "hearts",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("from_id", sa.String(), nullable=False),
        sa.Column("session_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_hearts_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["workout_sessions.id"],
            name=op.f("fk_hearts_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hearts")),
        sa.UniqueConstraint("session_id", "from_id", name=op.f("uq_hearts_session_id_from_id")),
    )
    with op.batch_alter_table("hearts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_hearts_from_id"), ["from_id"], unique=False)

    op.create_table(
        "past_crew_memberships",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("crew_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("joined_on", sa.Date(), nullable=False),
        sa.Column("left_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"],
            ["crews.id"],
            name=op.f("fk_past_crew_memberships_crew_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_past_crew_memberships_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_past_crew_memberships")),
    )
    with op.batch_alter_table("past_crew_memberships", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_past_crew_memberships_crew_id"), ["crew_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_past_crew_memberships_user_id"), ["user_id"], unique=False
        )


def downgrade() -> None:
    with op.batch_alter_table("past_crew_memberships", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_past_crew_memberships_user_id"))
        batch_op.drop_index(batch_op.f("ix_past_crew_memberships_crew_id"))

    op.drop_table("past_crew_memberships")
    with op.batch_alter_table("hearts", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_hearts_from_id"))

    op.drop_table("hearts")
    with op.batch_alter_table("crew_members", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_crew_members_user_id"))

    op.drop_table("crew_members")
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_reports_reporter_id"))
        batch_op.drop_index(batch_op.f("ix_reports_reported_id"))

    op.drop_table("reports")
    with op.batch_alter_table("partner_settings", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_partner_settings_discoverable_gym_lat_gym_lng_user_id"))

    op.drop_table("partner_settings")
    with op.batch_alter_table("partner_links", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_partner_links_to_id"))

    op.drop_table("partner_links")
    with op.batch_alter_table("crews", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_crews_owner_id"))

    op.drop_table("crews")
    with op.batch_alter_table("blocks", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_blocks_blocked_id"))

    op.drop_table("blocks")
