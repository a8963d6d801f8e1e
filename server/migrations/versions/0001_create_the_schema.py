"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_file_deletions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_file_deletions")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("attempt_count BETWEEN 0 AND 5", name=op.f("ck_sign_in_codes_attempts")),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("onboarding_done", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "reminder_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'", name=op.f("ck_users_reminder_time")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "baseline_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_baseline_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_baseline_photos")),
        sa.UniqueConstraint("user_id", name=op.f("uq_baseline_photos_user_id")),
    )
    op.create_table(
        "consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ai_portrait_granted", sa.Boolean(), nullable=False),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "NOT ai_portrait_granted OR granted_at IS NOT NULL",
            name=op.f("ck_consents_grant_is_dated"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_consents")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Enum("monthly", "annual", "lifetime", name="plan"), nullable=True),
        sa.Column("store", sa.Enum("app_store", "play_store", name="store"), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("free_reveals_used", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "COALESCE(plan IN ('monthly', 'annual'), false) = (expires_at IS NOT NULL)",
            name=op.f("ck_entitlements_only_subscriptions_expire"),
        ),
        sa.CheckConstraint(
            "free_reveals_used BETWEEN 0 AND 2", name=op.f("ck_entitlements_reveals")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "habit_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", sa.Enum("sleep", "exercise", "water", name="habittype"), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(type = 'sleep' AND value BETWEEN 0 AND 16)"
            " OR (type = 'exercise' AND value BETWEEN 0 AND 600)"
            " OR (type = 'water' AND value BETWEEN 0 AND 6000)",
            name=op.f("ck_habit_logs_value_range"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_habit_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_habit_logs")),
    )
    op.create_index(
        op.f("ix_habit_logs_user_id_date"), "habit_logs", ["user_id", "date"], unique=False
    )
    op.create_index(
        "uq_habit_logs_sleep_per_day",
        "habit_logs",
        ["user_id", "date"],
        unique=True,
        postgresql_where=sa.text("type = 'sleep' AND NOT is_deleted"),
    )
    op.create_table(
        "habit_targets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sleep_hours", sa.Double(), nullable=False),
        sa.Column("exercise_min", sa.Integer(), nullable=False),
        sa.Column("water_ml", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "exercise_min BETWEEN 1 AND 600", name=op.f("ck_habit_targets_exercise")
        ),
        sa.CheckConstraint(
            "sleep_hours > 0 AND sleep_hours <= 16", name=op.f("ck_habit_targets_sleep")
        ),
        sa.CheckConstraint("water_ml BETWEEN 1 AND 6000", name=op.f("ck_habit_targets_water")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_habit_targets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_habit_targets")),
    )
    op.create_table(
        "purchases",
        sa.Column("store", sa.Enum("app_store", "play_store", name="store"), nullable=False),
        sa.Column("store_key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plan", sa.Enum("monthly", "annual", "lifetime", name="plan"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "suspended", "expired", "revoked", name="purchasestatus"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("order_id", sa.Text(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "plan <> 'lifetime' OR expires_at IS NULL",
            name=op.f("ck_purchases_lifetime_never_expires"),
        ),
        sa.CheckConstraint(
            "plan = 'lifetime' OR status <> 'active' OR expires_at IS NOT NULL",
            name=op.f("ck_purchases_active_subscription_expires"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "store_key", name=op.f("pk_purchases")),
    )
    op.create_index(
        op.f("ix_purchases_next_check_at"), "purchases", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_purchases_order_id"), "purchases", ["order_id"], unique=False)
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "unverified_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Enum("app_store", "play_store", name="store"), nullable=False),
        sa.Column("plan", sa.Enum("monthly", "annual", "lifetime", name="plan"), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.Column("is_restore", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_unverified_receipts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "store", "plan", name=op.f("pk_unverified_receipts")),
    )
    op.create_table(
        "weeks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", "rendering", "ready", "failed", "skipped", name="weekstatus"),
            nullable=False,
        ),
        sa.Column(
            "skip_reason", sa.Enum("no_consent", "no_photo", name="skipreason"), nullable=True
        ),
        sa.Column("figures", postgresql.JSONB(), nullable=True),
        sa.Column("logged_count", sa.Integer(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column(
            "drift", sa.Enum("toward_best", "steady", "toward_worst", name="drift"), nullable=True
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_free_reveal", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(status = 'open') = (figures IS NULL)", name=op.f("ck_weeks_frozen_once_closed")
        ),
        sa.CheckConstraint(
            "(status = 'skipped') = (skip_reason IS NOT NULL)", name=op.f("ck_weeks_skip_reason")
        ),
        sa.CheckConstraint(
            "status = 'ready' OR NOT is_free_reveal", name=op.f("ck_weeks_free_reveal_is_ready")
        ),
        sa.CheckConstraint(
            "EXTRACT(ISODOW FROM start_date) = 1", name=op.f("ck_weeks_starts_on_monday")
        ),
        sa.CheckConstraint("logged_count BETWEEN 0 AND 21", name=op.f("ck_weeks_logged_count")),
        sa.CheckConstraint("revision BETWEEN 0 AND 2", name=op.f("ck_weeks_revision")),
        sa.CheckConstraint("score BETWEEN -1 AND 1", name=op.f("ck_weeks_score")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_weeks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weeks")),
        sa.UniqueConstraint("user_id", "start_date", name=op.f("uq_weeks_user_id_start_date")),
    )
    op.create_index(
        "ix_weeks_due",
        "weeks",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "uq_weeks_open_per_user",
        "weeks",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_devices_auth_session_id")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "render_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_id", sa.Uuid(), nullable=False),
        sa.Column("horizon", sa.SmallInteger(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("revised_figures", postgresql.JSONB(), nullable=True),
        sa.Column(
            "status", sa.Enum("queued", "running", "failed", name="jobstatus"), nullable=False
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'running') = (lease_expires_at IS NOT NULL)",
            name=op.f("ck_render_jobs_lease"),
        ),
        sa.CheckConstraint(
            "status != 'queued' OR attempt_count < 4", name=op.f("ck_render_jobs_attempt_remains")
        ),
        sa.CheckConstraint(
            "attempt_count BETWEEN 0 AND 4", name=op.f("ck_render_jobs_attempt_count")
        ),
        sa.CheckConstraint("horizon IN (1, 5, 10)", name=op.f("ck_render_jobs_horizon")),
        sa.CheckConstraint(
            "revised_figures IS NULL OR (horizon = 1 AND revision > 0)",
            name=op.f("ck_render_jobs_revised_figures"),
        ),
        sa.CheckConstraint("revision BETWEEN 0 AND 2", name=op.f("ck_render_jobs_revision")),
        sa.ForeignKeyConstraint(
            ["week_id"], ["weeks.id"], name=op.f("fk_render_jobs_week_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_render_jobs")),
        sa.UniqueConstraint("attempt_id", name=op.f("uq_render_jobs_attempt_id")),
        sa.UniqueConstraint("week_id", "horizon", name=op.f("uq_render_jobs_week_id_horizon")),
    )
    op.create_index(
        "ix_render_jobs_queued",
        "render_jobs",
        ["horizon", "run_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("device_token", sa.Text(), nullable=False),
        sa.Column("week_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_token"],
            ["devices.token"],
            name=op.f("fk_pending_pushes_device_token"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["week_id"], ["weeks.id"], name=op.f("fk_pending_pushes_week_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_token", "week_id", name=op.f("pk_pending_pushes")),
    )
    op.create_table(
        "portraits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_id", sa.Uuid(), nullable=False),
        sa.Column("render_job_id", sa.Uuid(), nullable=True),
        sa.Column("horizon", sa.SmallInteger(), nullable=False),
        sa.Column(
            "variant", sa.Enum("prediction", "worst", "best", name="variant"), nullable=False
        ),
        sa.Column("tier", sa.Enum("low", "mid", "high", "pro", name="tier"), nullable=False),
        sa.Column("completeness", sa.Double(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("completeness BETWEEN 0 AND 1", name=op.f("ck_portraits_completeness")),
        sa.CheckConstraint("horizon IN (1, 5, 10)", name=op.f("ck_portraits_horizon")),
        sa.CheckConstraint("revision BETWEEN 0 AND 2", name=op.f("ck_portraits_revision")),
        sa.ForeignKeyConstraint(
            ["render_job_id"], ["render_jobs.id"], name=op.f("fk_portraits_render_job_id")
        ),
        sa.ForeignKeyConstraint(
            ["week_id"], ["weeks.id"], name=op.f("fk_portraits_week_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portraits")),
        sa.UniqueConstraint(
            "render_job_id", "variant", name=op.f("uq_portraits_render_job_id_variant")
        ),
        sa.UniqueConstraint("storage_key", name=op.f("uq_portraits_storage_key")),
    )
    op.create_index(op.f("ix_portraits_week_id"), "portraits", ["week_id"], unique=False)
    op.create_index(
        "uq_portraits_published",
        "portraits",
        ["week_id", "horizon", "variant"],
        unique=True,
        postgresql_where=sa.text("render_job_id IS NULL"),
    )
    op.create_table(
        "portrait_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("portrait_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum("offensive", "not_me", "distorted", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["portrait_id"],
            ["portraits.id"],
            name=op.f("fk_portrait_reports_portrait_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_portrait_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portrait_reports")),
        sa.UniqueConstraint("portrait_id", name=op.f("uq_portrait_reports_portrait_id")),
    )
    op.create_index(
        op.f("ix_portrait_reports_user_id"), "portrait_reports", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_portrait_reports_user_id"), table_name="portrait_reports")
    op.drop_table("portrait_reports")
    op.drop_index(
        "uq_portraits_published",
        table_name="portraits",
        postgresql_where=sa.text("render_job_id IS NULL"),
    )
    op.drop_index(op.f("ix_portraits_week_id"), table_name="portraits")
    op.drop_table("portraits")
    op.drop_table("pending_pushes")
    op.drop_index(
        "ix_render_jobs_queued",
        table_name="render_jobs",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_table("render_jobs")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(
        "uq_weeks_open_per_user", table_name="weeks", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index("ix_weeks_due", table_name="weeks", postgresql_where=sa.text("status = 'open'"))
    op.drop_table("weeks")
    op.drop_table("unverified_receipts")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_order_id"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_next_check_at"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_table("habit_targets")
    op.drop_index(
        "uq_habit_logs_sleep_per_day",
        table_name="habit_logs",
        postgresql_where=sa.text("type = 'sleep' AND NOT is_deleted"),
    )
    op.drop_index(op.f("ix_habit_logs_user_id_date"), table_name="habit_logs")
    op.drop_table("habit_logs")
    op.drop_table("entitlements")
    op.drop_table("consents")
    op.drop_table("baseline_photos")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("pending_file_deletions")
    op.execute(
        "DROP TYPE "
        "deviceplatform, "
        "drift, "
        "habittype, "
        "jobstatus, "
        "plan, "
        "purchasestatus, "
        "reportreason, "
        "skipreason, "
        "store, "
        "tier, "
        "variant, "
        "weekstatus"
    )
