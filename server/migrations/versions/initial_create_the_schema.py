"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "initial"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id_digest", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_digest", name=op.f("pk_deleted_accounts")),
    )
    op.create_table(
        "epochs",
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("sequence_number", name=op.f("pk_epochs")),
    )
    op.create_table(
        "oauth_grants",
        sa.Column("code_digest", sa.String(), nullable=False),
        sa.Column("code_challenge", sa.String(), nullable=False),
        sa.Column("provider", sa.String(), nullable=False),
        sa.Column("issuer", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("verified_email", sa.String(), nullable=True),
        sa.Column("refresh_token", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("code_digest", name=op.f("pk_oauth_grants")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "applied_operations",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("operation_id", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_applied_operations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "operation_id", name=op.f("pk_applied_operations")),
        sqlite_with_rowid=False,
    )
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
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"])
    op.create_table(
        "body_entries",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("body_fat_pct", sa.Double(), nullable=True),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_body_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_body_entries")),
    )
    op.create_index(op.f("ix_body_entries_user_id"), "body_entries", ["user_id"])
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
    op.create_index(op.f("ix_crews_owner_id"), "crews", ["owner_id"])
    op.create_table(
        "dots_snapshots",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("squat_kg", sa.Double(), nullable=False),
        sa.Column("bench_kg", sa.Double(), nullable=False),
        sa.Column("deadlift_kg", sa.Double(), nullable=False),
        sa.Column("bodyweight_kg", sa.Double(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum(
                "beginner",
                "novice",
                "intermediate",
                "advanced",
                "elite",
                "world_class",
                name="tier",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_dots_snapshots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_dots_snapshots")),
    )
    op.create_table(
        "exercises",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "muscle_group",
            sa.Enum(
                "legs",
                "back",
                "chest",
                "shoulders",
                "arms",
                "core",
                name="musclegroup",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "equipment",
            sa.Enum(
                "barbell",
                "dumbbell",
                "machine",
                "cable",
                "bodyweight",
                "other",
                name="equipment",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "tracked_lift",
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
            nullable=True,
        ),
        sa.Column("is_assisted", sa.Boolean(), nullable=False),
        sa.Column("is_custom", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", sa.String(), nullable=True),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exercises_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exercises")),
    )
    op.create_index(op.f("ix_exercises_user_id"), "exercises", ["user_id"])
    op.create_table(
        "food_settings",
        sa.Column(
            "goal",
            sa.Enum("lose", "maintain", "gain", name="foodgoal", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("base_kcal", sa.Integer(), nullable=True),
        sa.Column("last_adjustment_date", sa.Date(), nullable=True),
        sa.Column("id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["users.id"], name=op.f("fk_food_settings_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_food_settings")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "food_adjustment",
                "photo_notes",
                "form_check",
                name="jobkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "done", "failed", name="jobstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("params", sa.JSON(), nullable=False),
        sa.Column("result", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("error_code", sa.String(), nullable=True),
        sa.Column("queued_at", sa.DateTime(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_user_id"), "jobs", ["user_id"])
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"])
    op.create_table(
        "meals",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("protein_g", sa.Integer(), nullable=False),
        sa.Column("logged_at_ms", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meals")),
    )
    op.create_index(op.f("ix_meals_user_id"), "meals", ["user_id"])
    op.create_table(
        "muscle_scores",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "muscle_group",
            sa.Enum(
                "legs",
                "back",
                "chest",
                "shoulders",
                "arms",
                "core",
                name="musclegroup",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("avg_working_kg", sa.Double(), nullable=False),
        sa.Column("exercise_count", sa.Integer(), nullable=False),
        sa.Column("set_count", sa.Integer(), nullable=False),
        sa.Column(
            "confidence",
            sa.Enum("low", "medium", "high", name="confidence", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muscle_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "muscle_group", name=op.f("pk_muscle_scores")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "oauth_identities",
        sa.Column("issuer", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("provider", sa.String(), nullable=False),
        sa.Column("has_account_email", sa.Boolean(), nullable=False),
        sa.Column("refresh_token", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_oauth_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("issuer", "subject", name=op.f("pk_oauth_identities")),
        sa.UniqueConstraint(
            "user_id", "provider", name=op.f("uq_oauth_identities_user_id_provider")
        ),
    )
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
    op.create_index(op.f("ix_partner_links_to_id"), "partner_links", ["to_id"])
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
    op.create_index(
        op.f("ix_partner_settings_discoverable_gym_lat_gym_lng_user_id"),
        "partner_settings",
        ["discoverable", "gym_lat", "gym_lng", "user_id"],
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("code_digest", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "personal_records",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("exercise_id", sa.String(), nullable=False),
        sa.Column("e1rm_kg", sa.Double(), nullable=False),
        sa.Column("set_id", sa.String(), nullable=False),
        sa.Column("achieved_at_ms", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_personal_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "exercise_id", name=op.f("pk_personal_records")),
    )
    op.create_table(
        "planned_training_days",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_planned", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_planned_training_days_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_planned_training_days")),
    )
    op.create_index(op.f("ix_planned_training_days_user_id"), "planned_training_days", ["user_id"])
    op.create_table(
        "profiles",
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column(
            "sex", sa.Enum("m", "f", name="sex", native_enum=False, length=32), nullable=False
        ),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column(
            "experience",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                name="experiencelevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "units",
            sa.Enum("kg", "lb", name="weightunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("language", sa.String(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "train_together", "sharp", "consistency", name="mode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("preferred_weekly_day_count", sa.Integer(), nullable=False),
        sa.Column("weekly_targets", sa.JSON(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["users.id"], name=op.f("fk_profiles_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "recovery_checkins",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("sleep_hours", sa.Double(), nullable=False),
        sa.Column("sleep_quality", sa.Integer(), nullable=False),
        sa.Column("soreness", sa.Integer(), nullable=False),
        sa.Column("readiness", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recovery_checkins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recovery_checkins")),
    )
    op.create_index(op.f("ix_recovery_checkins_user_id"), "recovery_checkins", ["user_id"])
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
    op.create_index(op.f("ix_reports_reported_id"), "reports", ["reported_id"])
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"])
    op.create_table(
        "restored_versions",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("epoch_id", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_restored_versions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "epoch_id", name=op.f("pk_restored_versions")),
    )
    op.create_table(
        "routines",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("position", sa.Double(), nullable=False),
        sa.Column("exercises", sa.JSON(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_routines_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routines")),
    )
    op.create_index(op.f("ix_routines_user_id"), "routines", ["user_id"])
    op.create_table(
        "row_versions",
        sa.Column("row_id", sa.String(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "profile",
                "trainingSettings",
                "foodSettings",
                "exercise",
                "routine",
                "workout",
                "bodyEntry",
                "recoveryCheckin",
                "meal",
                "plannedTrainingDay",
                "activeWorkout",
                name="entity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_row_versions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("row_id", "entity", name=op.f("pk_row_versions")),
        sa.UniqueConstraint("user_id", "version", name=op.f("uq_row_versions_user_id_version")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "stats_summaries",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "current_tier",
            sa.Enum(
                "beginner",
                "novice",
                "intermediate",
                "advanced",
                "elite",
                "world_class",
                name="tier",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("weekly_frequency", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stats_summaries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_stats_summaries")),
    )
    op.create_table(
        "training_settings",
        sa.Column("default_rest_seconds", sa.Integer(), nullable=False),
        sa.Column("rest_seconds_by_exercise_id", sa.JSON(), nullable=False),
        sa.Column("is_rpe_enabled", sa.Boolean(), nullable=False),
        sa.Column("plate_inventories", sa.JSON(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["users.id"], name=op.f("fk_training_settings_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_settings")),
    )
    op.create_table(
        "workout_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "finished", name="workoutstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("started_at_ms", sa.BigInteger(), nullable=False),
        sa.Column("ended_at_ms", sa.BigInteger(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("routine_id", sa.String(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum("deload", "normal", "hard", name="trainingplan", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("import_id", sa.String(), nullable=True),
        sa.Column("import_key", sa.String(), nullable=True),
        sa.Column("volume_kg", sa.Double(), nullable=False),
        sa.Column("set_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workout_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workout_sessions")),
        sa.UniqueConstraint(
            "user_id", "import_key", name=op.f("uq_workout_sessions_user_id_import_key")
        ),
    )
    op.create_index(
        op.f("ix_workout_sessions_user_id_date_status"),
        "workout_sessions",
        ["user_id", "date", "status"],
    )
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
    op.create_index(op.f("ix_crew_members_user_id"), "crew_members", ["user_id"])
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
    op.create_index(op.f("ix_form_checks_user_id"), "form_checks", ["user_id"])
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
    op.create_index(op.f("ix_hearts_from_id"), "hearts", ["from_id"])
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
    op.create_index(op.f("ix_past_crew_memberships_crew_id"), "past_crew_memberships", ["crew_id"])
    op.create_index(op.f("ix_past_crew_memberships_user_id"), "past_crew_memberships", ["user_id"])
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
    op.create_index(op.f("ix_photo_checkins_user_id"), "photo_checkins", ["user_id"])
    op.create_table(
        "set_entries",
        sa.Column("workout_id", sa.String(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("exercise_position", sa.Integer(), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("assistance_kg", sa.Double(), nullable=False),
        sa.Column(
            "entered_unit",
            sa.Enum("kg", "lb", name="weightunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_warmup", sa.Boolean(), nullable=False),
        sa.Column("rpe", sa.Double(), nullable=True),
        sa.Column("e1rm_kg", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workout_id"],
            ["workout_sessions.id"],
            name=op.f("fk_set_entries_workout_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workout_id", "order", name=op.f("pk_set_entries")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "workout_exercises",
        sa.Column("workout_id", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("exercise_id", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("superset_group", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workout_id"],
            ["workout_sessions.id"],
            name=op.f("fk_workout_exercises_workout_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workout_id", "position", name=op.f("pk_workout_exercises")),
        sqlite_with_rowid=False,
    )


def downgrade() -> None:
    op.drop_table("workout_exercises")
    op.drop_table("set_entries")
    op.drop_table("photo_checkins")
    op.drop_table("past_crew_memberships")
    op.drop_table("hearts")
    op.drop_table("form_checks")
    op.drop_table("crew_members")
    op.drop_table("workout_sessions")
    op.drop_table("training_settings")
    op.drop_table("stats_summaries")
    op.drop_table("row_versions")
    op.drop_table("routines")
    op.drop_table("restored_versions")
    op.drop_table("reports")
    op.drop_table("recovery_checkins")
    op.drop_table("profiles")
    op.drop_table("planned_training_days")
    op.drop_table("personal_records")
    op.drop_table("password_reset_codes")
    op.drop_table("partner_settings")
    op.drop_table("partner_links")
    op.drop_table("oauth_identities")
    op.drop_table("muscle_scores")
    op.drop_table("meals")
    op.drop_table("login_sessions")
    op.drop_table("jobs")
    op.drop_table("food_settings")
    op.drop_table("exercises")
    op.drop_table("dots_snapshots")
    op.drop_table("crews")
    op.drop_table("body_entries")
    op.drop_table("blocks")
    op.drop_table("applied_operations")
    op.drop_table("users")
    op.drop_table("oauth_grants")
    op.drop_table("epochs")
    op.drop_table("deleted_accounts")
